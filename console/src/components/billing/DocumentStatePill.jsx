import { ArrowRightLeft, Ban, Check, Clock, PencilLine, Send } from 'lucide-react';

import { Pill } from '@console/components/ui';

const APPEARANCES = {
  draft: { label: 'Draft', tone: 'neutral', icon: PencilLine },
  issued: { label: 'Issued', tone: 'info', icon: Send },
  converted: { label: 'Invoiced', tone: 'neutral', icon: ArrowRightLeft },
  unpaid: { label: 'Unpaid', tone: 'warning', icon: Clock },
  paid: { label: 'Paid', tone: 'success', icon: Check },
  void: { label: 'Void', tone: 'danger', icon: Ban },
};

/** Shows an issued invoice's payment state, and any other document's state. */
export function DocumentStatePill({ document }) {
  const { label, tone, icon } = APPEARANCES[document.paymentState ?? document.state];
  return (
    <Pill tone={tone} icon={icon}>
      {label}
    </Pill>
  );
}
