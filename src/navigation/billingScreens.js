import { DocumentScreen } from '@/screens/job/DocumentScreen';

export const billingScreens = [{ name: 'Document', component: DocumentScreen }];
