import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { splashScreen } from './splashScreen';

export const deviceAdapters = { haptics, links, locale, splashScreen };
