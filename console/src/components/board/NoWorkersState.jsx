import { UsersRound } from 'lucide-react';
import { useState } from 'react';

import { NewAccountDialog } from '@console/components/team/AccountDialogs';
import { Button, EmptyState } from '@console/components/ui';

/** The first screen of a new organization, with its two setup steps. */
export function NoWorkersState() {
  const [isAddingWorker, setIsAddingWorker] = useState(false);
  const actions = (
    <div className="flex flex-wrap justify-center gap-2">
      <Button onClick={() => setIsAddingWorker(true)}>Add a worker</Button>
      <Button to="/settings" variant="secondary">
        Set up your company
      </Button>
    </div>
  );

  return (
    <>
      <EmptyState icon={UsersRound} title="No field workers yet" action={actions}>
        Each worker gets a row here, and sees their jobs in the phone app.
      </EmptyState>
      {isAddingWorker && <NewAccountDialog onClose={() => setIsAddingWorker(false)} />}
    </>
  );
}
