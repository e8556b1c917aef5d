import { Button, Dialog, DialogBody, showErrorToast } from '@console/components/ui';
import { useSignOut } from '@console/hooks/useAuthentication';

import { SignInForm } from './SignInForm';

export function ExpiredSessionDialog({ username, onSignedIn }) {
  const signOut = useSignOut();

  return (
    <Dialog title="Sign in again" size="sm">
      <DialogBody>
        <p className="text-muted">Your session has ended. Everything you typed is still here.</p>
        <SignInForm fixedUsername={username} onSignedIn={onSignedIn} />
        <Button variant="ghost" className="w-full" onClick={() => signOut.mutate(null, { onError: showErrorToast })}>
          Use another account
        </Button>
      </DialogBody>
    </Dialog>
  );
}
