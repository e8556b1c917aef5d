import { Check, CircleDashed, MapPin, Navigation, Pause, X } from 'lucide-react';

/** Class names are spelled out because Tailwind finds them by scanning the source. */
export const STATUS_APPEARANCES = {
  assigned: {
    icon: CircleDashed,
    fillClassName: 'bg-status-assigned-fill text-status-assigned-text',
    markerClassName: 'bg-status-assigned-marker text-white',
  },
  en_route: {
    icon: Navigation,
    fillClassName: 'bg-status-en-route-fill text-status-en-route-text',
    markerClassName: 'bg-status-en-route-marker text-white',
  },
  on_site: {
    icon: MapPin,
    fillClassName: 'bg-status-on-site-fill text-status-on-site-text',
    markerClassName: 'bg-status-on-site-marker text-white',
  },
  paused: {
    icon: Pause,
    fillClassName: 'bg-status-paused-fill text-status-paused-text',
    markerClassName: 'bg-status-paused-marker text-white',
  },
  completed: {
    icon: Check,
    fillClassName: 'bg-status-completed-fill text-status-completed-text',
    markerClassName: 'bg-status-completed-marker text-white',
  },
  cancelled: {
    icon: X,
    fillClassName: 'bg-status-cancelled-fill text-status-cancelled-text',
    markerClassName: 'bg-status-cancelled-marker text-white',
  },
};
