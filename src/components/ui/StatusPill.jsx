import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';

import { STATUS_LABELS } from '@/domain/jobStatus';

import { Pill } from './Pill';

export const STATUS_ICONS = {
  assigned: CircleDashed,
  en_route: Navigation,
  on_site: MapPin,
  paused: Pause,
  completed: Check,
  cancelled: X,
};

export function StatusPill({ status }) {
  return <Pill label={STATUS_LABELS[status]} icon={STATUS_ICONS[status]} tone={status} />;
}
