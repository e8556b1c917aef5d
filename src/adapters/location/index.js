import { battery } from './battery';
import { location } from './location';
import { MapMarker, MapView } from './MapView';
import { notifications } from './notifications';

export const locationAdapters = { location, battery, notifications, MapView, MapMarker };
