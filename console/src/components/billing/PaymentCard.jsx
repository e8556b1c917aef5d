import { Ban, Check, Undo2 } from 'lucide-react';
import { useState } from 'react';

import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { Button, Card, ConfirmDialog, ErrorBanner, showToast } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';
import { useFormatters } from '@console/hooks/useFormatters';

const STATE_DESCRIPTIONS = {
  unpaid: 'Counted in the total outstanding.',
  paid: 'Recorded as paid.',
  void: 'Void: nothing is owed.',
};

export function PaymentCard({ document: { id, number, paymentState, total, currency } }) {
  const { formatMoney } = useFormatters();
  const [isConfirmingVoid, setIsConfirmingVoid] = useState(false);
  const { mutate, isPending, error, reset } = useApiMutation({
    mutationFn: (nextState) => apiClient.put(`/dispatch/documents/${id}/payment`, { paymentState: nextState }),
    invalidatedKey: queryKeys.documents,
    onSuccess: (document) => {
      setIsConfirmingVoid(false);
      showToast(`${number} is now ${document.paymentState}.`);
    },
  });
  const isUnpaid = paymentState === 'unpaid';

  function changeConfirmation(isOpen) {
    reset();
    setIsConfirmingVoid(isOpen);
  }

  // The second click of a double click would land on the opposite action once the first has been saved.
  function togglePaid(event) {
    if (event.detail <= 1) mutate(isUnpaid ? 'paid' : 'unpaid');
  }

  return (
    <Card title="Payment">
      <p className="text-2xl font-bold tracking-tight">{formatMoney(total, currency)}</p>
      <p className="text-muted">{STATE_DESCRIPTIONS[paymentState]}</p>
      {!isConfirmingVoid && <ErrorBanner error={error} className="mt-3" />}
      <div className="mt-4 flex flex-wrap gap-2">
        <Button
          variant={isUnpaid ? 'primary' : 'secondary'}
          icon={isUnpaid ? Check : Undo2}
          isPending={isPending && !isConfirmingVoid}
          onClick={togglePaid}
        >
          {isUnpaid ? 'Mark as paid' : 'Mark as unpaid'}
        </Button>
        {isUnpaid && (
          <Button variant="secondary" icon={Ban} onClick={() => changeConfirmation(true)}>
            Void
          </Button>
        )}
      </div>
      {isConfirmingVoid && (
        <ConfirmDialog
          title={`Void ${number}?`}
          confirmLabel="Void invoice"
          isDestructive
          isPending={isPending}
          error={error}
          onConfirm={() => mutate('void')}
          onClose={() => changeConfirmation(false)}
        >
          It keeps its number and content, and leaves the total outstanding. The customer is not notified.
        </ConfirmDialog>
      )}
    </Card>
  );
}
