import { Button } from '@/components/ui/Button';
import { useExclusivePress } from '@/hooks/useExclusivePress';
import { showErrorToast } from '@/utils/toast';

/** Runs `onSync`, which resolves to whether it succeeded, and says so if it did not. */
export function SyncButton({ onSync, ...buttonProps }) {
  const { handlePress, isPending } = useExclusivePress(async () => {
    if (!(await onSync())) showErrorToast('Couldn’t sync. Your work is safe on this phone.');
  });
  return <Button size="small" isLoading={isPending} onPress={handlePress} {...buttonProps} />;
}
