import { Plus } from 'lucide-react';
import { useState } from 'react';

import { Button } from '@console/components/ui';
import { useOrganization } from '@console/hooks/useOrganization';
import { useSelectedDay } from '@console/hooks/useSelectedDay';
import { getInstant, MINUTE_MS } from '@console/utils/zonedTime';

import { NewJobDialog } from './NewJobDialog';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const DEFAULT_CLOCK_TIME = '09:00';

/** Opens the form for a job on the day being viewed; today's starts at the next half hour. */
export function NewJobButton(buttonProps) {
  const { timeZone } = useOrganization();
  const { day, today } = useSelectedDay();
  const [defaults, setDefaults] = useState(null);

  function openForm() {
    const nextHalfHour = Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS;
    setDefaults({ scheduledStart: day === today ? nextHalfHour : getInstant(day, DEFAULT_CLOCK_TIME, timeZone) });
  }

  return (
    <>
      <Button icon={Plus} onClick={openForm} {...buttonProps}>
        New job
      </Button>
      {defaults && <NewJobDialog defaults={defaults} onClose={() => setDefaults(null)} />}
    </>
  );
}
