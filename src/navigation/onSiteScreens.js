import { EditFieldsScreen } from '@/screens/job/EditFieldsScreen';
import { PhotoViewerScreen } from '@/screens/job/PhotoViewerScreen';
import { SignatureScreen } from '@/screens/job/SignatureScreen';

export const onSiteScreens = [
  { name: 'EditFields', component: EditFieldsScreen },
  // A horizontal drag changes the photo or draws a stroke, so it must not close these screens.
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: { animation: 'fade', gestureEnabled: false } },
  { name: 'Signature', component: SignatureScreen, options: { gestureEnabled: false } },
];
