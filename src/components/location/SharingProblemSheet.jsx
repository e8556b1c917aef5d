import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAdapters } from '@/contexts/ServicesContext';
import { SHARING_PROBLEMS } from '@/domain/location/sharingMessages';

// Every other problem is solved in the system settings. Only Android has a prompt that turns location services on.
const RETRY_LABELS = {
  expired: 'Go on shift',
  failed: 'Try again',
  servicesOff: Platform.select({ android: 'Turn on location' }),
};

/** Explains why the worker is off shift. `problem` is a key of SHARING_PROBLEMS. */
export function SharingProblemSheet({ problem, hasShiftEnded, onRetry, onClose }) {
  const { links } = useAdapters();
  const retryLabel = RETRY_LABELS[problem];

  async function openSettings() {
    await links.openSettings();
    await onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      {...SHARING_PROBLEMS[problem]}
      confirmLabel={retryLabel ?? 'Open settings'}
      cancelLabel="Not now"
      onConfirm={retryLabel ? onRetry : openSettings}
      onClose={onClose}
    >
      {hasShiftEnded && (
        <Banner icon={MapPinOff} title="You’re off shift" message="Your dispatcher can’t see where you are." />
      )}
    </ConfirmSheet>
  );
}
