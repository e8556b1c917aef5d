import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';

export const UPLOAD_STATES = {
  pending: { icon: CloudUpload, label: 'Waiting to upload', color: 'muted' },
  failed: { icon: CircleAlert, label: 'Couldn’t upload', color: 'danger' },
  uploaded: { icon: CloudCheck, label: 'Uploaded', color: 'muted' },
};

/** Keyed by the `unavailableReason` of useMediaFile. */
export const UNAVAILABLE_STATES = {
  offline: { icon: CloudOff, message: 'Not on this phone yet. It downloads when you’re back online.' },
  downloadFailed: { icon: ImageOff, message: 'Couldn’t download this image. The app keeps trying.' },
  diskFull: { icon: ImageOff, message: 'Your phone may be full. Free up some space to download this image.' },
  notUploaded: { icon: CloudUpload, message: 'The phone that took this hasn’t uploaded it yet.' },
  missing: { icon: ImageOff, message: 'This image is missing from your phone. Add it again.' },
  unreadable: { icon: ImageOff, message: 'This image can’t be opened.' },
};
