import { useQuery } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';

import { fetchJson } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { RejectedChangeList } from '@console/components/job/RejectedChangeList';
import { Dialog, DialogBody, EmptyState, QueryContent } from '@console/components/ui';

export function RejectedChangesDialog({ account, onClose }) {
  const query = useQuery({
    queryKey: queryKeys.rejectedChanges(account.id),
    queryFn: async () => (await fetchJson(`/dispatch/workers/${account.id}/rejected-changes`)).rejectedChanges,
    staleTime: 0,
  });

  return (
    <Dialog title={`Changes by ${account.displayName} that were not applied`} size="lg" onClose={onClose}>
      <DialogBody>
        <QueryContent query={query} errorTitle="The changes couldn’t be loaded">
          {(changes) =>
            changes.length > 0 ? (
              <RejectedChangeList changes={changes} showsJobLink />
            ) : (
              <EmptyState icon={CircleCheck} title="Everything was applied">
                A change that clashes with one from the office is kept here, with what it said.
              </EmptyState>
            )
          }
        </QueryContent>
      </DialogBody>
    </Dialog>
  );
}
