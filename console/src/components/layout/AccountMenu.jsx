import { LogOut } from 'lucide-react';

import { Avatar, Menu, showErrorToast } from '@console/components/ui';
import { useSession } from '@console/contexts/SessionContext';
import { useSignOut } from '@console/hooks/useAuthentication';

export function AccountMenu() {
  const { worker, organization } = useSession();
  const signOut = useSignOut();

  return (
    <Menu
      label="Account"
      header={
        <>
          <p className="font-bold">{worker.displayName}</p>
          <p className="text-muted">{organization.name}</p>
        </>
      }
      items={[{ label: 'Sign out', icon: LogOut, onSelect: () => signOut.mutate(null, { onError: showErrorToast }) }]}
      renderTrigger={(triggerProps) => (
        <button type="button" aria-label="Account" className="flex rounded-full !outline-white" {...triggerProps}>
          <Avatar name={worker.displayName} className="bg-header-control text-white hover:bg-white/20" />
        </button>
      )}
    />
  );
}
