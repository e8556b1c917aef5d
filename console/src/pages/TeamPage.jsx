import { UserRoundPlus, UsersRound } from 'lucide-react';
import { useState } from 'react';

import {
  DeactivateDialog,
  NewAccountDialog,
  RenameDialog,
  ResetPasswordDialog,
} from '@console/components/team/AccountDialogs';
import { RejectedChangesDialog } from '@console/components/team/RejectedChangesDialog';
import { TeamTable } from '@console/components/team/TeamTable';
import { Button, Card, EmptyState, Page, QueryContent } from '@console/components/ui';
import { useWorkers } from '@console/hooks/useWorkers';

const DIALOGS = {
  newAccount: NewAccountDialog,
  rename: RenameDialog,
  resetPassword: ResetPasswordDialog,
  deactivate: DeactivateDialog,
  rejectedChanges: RejectedChangesDialog,
};

function TeamTables({ accounts, onOpenDialog }) {
  const workers = accounts.filter(({ role, isActive }) => isActive && role === 'worker');
  const dispatchers = accounts.filter(({ role, isActive }) => isActive && role === 'dispatcher');
  const deactivatedAccounts = accounts.filter(({ isActive }) => !isActive);

  return (
    <>
      {workers.length > 0 ? (
        <TeamTable title="Workers" accounts={workers} showsPhoneState onOpenDialog={onOpenDialog} />
      ) : (
        <Card isFlush>
          <EmptyState
            icon={UsersRound}
            title="No workers yet"
            action={<Button onClick={() => onOpenDialog('newAccount')}>Add a worker</Button>}
          >
            Give each worker an account for the phone app, then assign them jobs on the board.
          </EmptyState>
        </Card>
      )}
      <TeamTable
        title="Dispatchers"
        accounts={dispatchers}
        canDeactivate={dispatchers.length > 1}
        onOpenDialog={onOpenDialog}
      />
      {deactivatedAccounts.length > 0 && (
        <TeamTable title="Deactivated" accounts={deactivatedAccounts} onOpenDialog={onOpenDialog} />
      )}
    </>
  );
}

export function TeamPage() {
  const workersQuery = useWorkers();
  const [dialog, setDialog] = useState(null);
  const openDialog = (name, account) => setDialog({ name, account });
  const OpenDialog = DIALOGS[dialog?.name];

  const addButton = (
    <Button icon={UserRoundPlus} onClick={() => openDialog('newAccount')}>
      Add a person
    </Button>
  );

  return (
    <Page title="Team" subtitle="Who can sign in, and how each phone is syncing." actions={addButton}>
      {workersQuery.data ? (
        <TeamTables accounts={workersQuery.data} onOpenDialog={openDialog} />
      ) : (
        <Card isFlush>
          <QueryContent query={workersQuery} errorTitle="The team couldn’t be loaded" />
        </Card>
      )}
      {OpenDialog && <OpenDialog account={dialog.account} onClose={() => setDialog(null)} />}
    </Page>
  );
}
