import { Check, CircleAlert, CloudUpload, Navigation } from 'lucide-react';

import { Avatar, Card, CellText, Pill, Table, TimeAgo } from '@console/components/ui';
import { useSession } from '@console/contexts/SessionContext';
import { useFormatters } from '@console/hooks/useFormatters';

import { TeamMemberMenu } from './TeamMemberMenu';

function NameCell({ account }) {
  const isSelf = useSession().worker.id === account.id;
  return (
    <div className="flex items-center gap-3">
      <Avatar name={account.displayName} />
      <CellText isStrong detail={account.username !== account.displayName && account.username}>
        {account.displayName}
      </CellText>
      {isSelf && <Pill>You</Pill>}
    </div>
  );
}

function ShiftCell({ account }) {
  if (!account.sharingLocation) return <span className="whitespace-nowrap text-muted">Off shift</span>;
  return (
    <Pill tone="success" icon={Navigation}>
      On shift
    </Pill>
  );
}

function LastSyncCell({ account: { lastSyncAt } }) {
  const { formatDateTime } = useFormatters();
  if (!lastSyncAt) return <span className="whitespace-nowrap text-muted">Not signed in yet</span>;
  return (
    <CellText detail={formatDateTime(lastSyncAt)}>
      <TimeAgo instant={lastSyncAt} />
    </CellText>
  );
}

function PhoneStateCell({ account: { lastSyncAt, pendingCount, failedCount } }) {
  if (!lastSyncAt) return null;
  // The phone's pending count includes its failed entries.
  const waitingCount = pendingCount - failedCount;
  return (
    <div className="flex flex-wrap gap-1">
      {waitingCount <= 0 && failedCount === 0 && <Pill icon={Check}>Nothing waiting</Pill>}
      {waitingCount > 0 && (
        <Pill tone="warning" icon={CloudUpload}>
          {waitingCount} waiting
        </Pill>
      )}
      {failedCount > 0 && (
        <Pill tone="danger" icon={CircleAlert}>
          {failedCount} failed
        </Pill>
      )}
    </div>
  );
}

const NAME_COLUMN = { header: 'Name', render: (account) => <NameCell account={account} /> };

const PHONE_COLUMNS = [
  { header: 'Shift', render: (account) => <ShiftCell account={account} /> },
  { header: 'Last sync', render: (account) => <LastSyncCell account={account} /> },
  { header: 'Unsent changes', render: (account) => <PhoneStateCell account={account} /> },
];

/** `onOpenDialog` receives the name of a dialog of the Team page and the account. */
export function TeamTable({ title, accounts, showsPhoneState, canDeactivate = true, onOpenDialog }) {
  const menuColumn = {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'right',
    render: (account) => (
      <TeamMemberMenu {...{ account, canDeactivate }} onOpenDialog={(name) => onOpenDialog(name, account)} />
    ),
  };
  const columns = [NAME_COLUMN, ...(showsPhoneState ? PHONE_COLUMNS : []), menuColumn];

  return (
    <Card title={title} isFlush>
      <Table label={title} columns={columns} rows={accounts} />
    </Card>
  );
}
