import { JobFormScreen } from '@/screens/job/JobFormScreen';

export const jobFormScreens = [{ name: 'JobForm', component: JobFormScreen }];
