import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDevicePermissions } from '@/hooks/useDevicePermissions';

const SYSTEM_OPTION_LABEL = Platform.select({ ios: 'Always Allow', default: 'Allow all the time' });

/** The explanation that comes before the system's background location prompt. */
export function BackgroundPermissionSheet({ onClose }) {
  const { requestBackground } = useDevicePermissions();

  async function requestAndClose() {
    await requestBackground();
    await onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      title="Keep sharing in the background?"
      message={`You’re on shift, but sharing stops if the app is closed. To keep it going, choose “${SYSTEM_OPTION_LABEL}” next.`}
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={requestAndClose}
      onClose={onClose}
    >
      <RowGroup isCard={false}>
        <ListRow
          icon={Smartphone}
          title="Works from your pocket"
          subtitle="Your dispatcher sees where you are, even with the app closed."
        />
        <ListRow
          icon={Bell}
          title="Hear about new jobs"
          subtitle="Your phone tells you when a job is added, moved or cancelled."
        />
        <ListRow icon={ShieldCheck} title="Only while on shift" subtitle="Nothing is shared once you go off shift." />
      </RowGroup>
    </ConfirmSheet>
  );
}
