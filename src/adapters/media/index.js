import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { images } from './images';
import { photoPicker } from './photoPicker';
import { SignaturePad } from './SignaturePad';

export const mediaAdapters = { files, images, photoPicker, SignaturePad, DateTimePicker };
