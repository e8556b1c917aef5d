import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSession } from '@/contexts/SessionContext';
import { formatCount } from '@/utils/wording';

function describeSignOut({ pendingCount, draftCount }) {
  if (pendingCount === 0 && draftCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Everything is sent. Your jobs are removed from this phone, and location sharing stops.',
      confirmLabel: 'Sign out',
    };
  }
  const unsentWork = [
    pendingCount > 0 && formatCount(pendingCount, 'unsynced change'),
    draftCount > 0 && formatCount(draftCount, 'unsaved form'),
  ];
  return {
    title: `You have ${unsentWork.filter(Boolean).join(' and ')}`,
    message: 'The office won’t get this work until you sign in on this phone again. Nobody else can see it meanwhile.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function SignOutSection() {
  const { signOut, countUnsavedWork } = useSession();
  const [unsavedWork, setUnsavedWork] = useState(null);
  const askToSignOut = async () => setUnsavedWork(await countUnsavedWork());

  return (
    <>
      <RowGroup>
        <ListRow icon={LogOut} title="Sign out" color="danger" trailing={null} onPress={askToSignOut} />
      </RowGroup>
      {unsavedWork && (
        <ConfirmSheet
          isVisible
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setUnsavedWork(null)}
          {...describeSignOut(unsavedWork)}
        />
      )}
    </>
  );
}
