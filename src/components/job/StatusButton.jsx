import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { getNextTransition } from '@/domain/jobStatus';
import { useChangeStatus } from '@/hooks/useChangeStatus';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showErrorToast } from '@/utils/toast';

const ICONS_BY_STATUS = { assigned: Truck, en_route: MapPin, on_site: Check, paused: Play };

// The next step takes this button's position, so the second half of a double tap would trigger it.
const COOLDOWN_MS = 600;

function useCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timeoutId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isCoolingDown]);
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}

/** Moves an active job to its next status. Completion has checks of its own, so it calls `onComplete(jobId)`. */
export function StatusButton({ job, size, onComplete }) {
  const changeStatus = useChangeStatus();
  const { isCoolingDown, startCooldown } = useCooldown();
  const { label, statusTo } = getNextTransition(job.status);

  async function advanceStatus() {
    if (statusTo === 'completed') return onComplete(job.id);
    startCooldown();
    await changeStatus(job.id, statusTo).catch((error) => showErrorToast(getSaveErrorMessage(error)));
  }

  return (
    <Button
      label={label}
      icon={ICONS_BY_STATUS[job.status]}
      size={size}
      disabled={isCoolingDown}
      onPress={advanceStatus}
      className="grow"
    />
  );
}
