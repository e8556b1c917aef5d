import { ClipboardList, KeyRound, Pencil, TriangleAlert, UserRoundCheck, UserRoundX } from 'lucide-react';
import { useNavigate } from 'react-router';

import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { Menu, showErrorToast, showToast } from '@console/components/ui';
import { useApiMutation } from '@console/hooks/useApiMutation';

/** `onOpenDialog` receives the name of a dialog of the Team page. */
export function TeamMemberMenu({ account, canDeactivate, onOpenDialog }) {
  const navigate = useNavigate();
  const reactivation = useApiMutation({
    mutationFn: () => apiClient.patch(`/dispatch/workers/${account.id}`, { isActive: true }),
    invalidatedKey: queryKeys.workers,
    onSuccess: () => showToast(`${account.displayName} can sign in again.`),
    onError: showErrorToast,
  });
  const isWorker = account.role === 'worker';

  const items = [
    isWorker && { label: 'View jobs', icon: ClipboardList, onSelect: () => navigate(`/jobs?worker=${account.id}`) },
    isWorker && { label: 'Changes not applied', icon: TriangleAlert, onSelect: () => onOpenDialog('rejectedChanges') },
    { label: 'Change name', icon: Pencil, onSelect: () => onOpenDialog('rename') },
    account.isActive && { label: 'Reset password', icon: KeyRound, onSelect: () => onOpenDialog('resetPassword') },
    !account.isActive && { label: 'Reactivate', icon: UserRoundCheck, onSelect: () => reactivation.mutate() },
    account.isActive &&
      canDeactivate && {
        label: 'Deactivate',
        icon: UserRoundX,
        isDestructive: true,
        onSelect: () => onOpenDialog('deactivate'),
      },
  ];
  return <Menu label={`Actions for ${account.displayName}`} items={items} />;
}
