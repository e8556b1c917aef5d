import { ArrowRightLeft, Ban, Check, Clock, PencilLine, Send } from 'lucide-react';

import { getStateLabel } from '@/domain/documents/labels';
import { Pill } from '@console/components/ui';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';

const ICONS = { draft: PencilLine, issued: Send, converted: ArrowRightLeft, unpaid: Clock, paid: Check, void: Ban };

// The phone calls an unpaid invoice "Issued", since only the office tracks payment.
const UNPAID_LABEL = { label: 'Unpaid', tone: 'paused' };

/** Shows an issued invoice's payment state, and any other document's state. */
export function DocumentStatePill({ document }) {
  const { label, tone } = document.paymentState === 'unpaid' ? UNPAID_LABEL : getStateLabel(document);
  return (
    <Pill icon={ICONS[document.paymentState ?? document.state]} colorClassName={STATUS_APPEARANCES[tone].fillClassName}>
      {label}
    </Pill>
  );
}
