import { UserRoundX } from 'lucide-react';

import { STATUS_LABELS } from '@/domain/jobStatus';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';

import { Pill } from './Pill';

/** A job that waits for a worker has the status `assigned`; `isUnassigned` labels it truthfully. */
export function StatusPill({ status, isUnassigned }) {
  if (isUnassigned && status === 'assigned') {
    return (
      <Pill icon={UserRoundX} colorClassName="text-primary ring-1 ring-inset ring-outline">
        Unassigned
      </Pill>
    );
  }

  const { icon, fillClassName } = STATUS_APPEARANCES[status];
  return (
    <Pill icon={icon} colorClassName={fillClassName}>
      {STATUS_LABELS[status]}
    </Pill>
  );
}
