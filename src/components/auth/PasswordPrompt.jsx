import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/contexts/SessionContext';
import { useSignInForm } from '@/hooks/useSignInForm';

import { PasswordField } from './PasswordField';
import { SignInProblem } from './SignInProblem';

function PasswordSheet({ onClose }) {
  const { worker } = useSession();
  const { getInputProps, formError, isSubmitting, submit } = useSignInForm(worker.username);
  return (
    <Sheet
      isVisible
      title="Enter your password"
      subtitle={`Sign in again as ${worker.username} to keep syncing. Your jobs and unsent changes are safe on this phone.`}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2.5">
          <Button label="Not now" variant="secondary" onPress={onClose} className="flex-1" />
          <Button label="Sign in" isLoading={isSubmitting} onPress={submit} className="flex-1" />
        </View>
      }
    >
      <PasswordField onSubmitEditing={submit} {...getInputProps('password')} />
      <SignInProblem error={formError} />
    </Sheet>
  );
}

/**
 * Asks the signed-in worker for their password; mount it only while the session is expired. It opens at once, or,
 * given `renderTrigger(openPrompt)`, when that control is pressed.
 */
export function PasswordPrompt({ renderTrigger }) {
  const [isOpen, setIsOpen] = useState(!renderTrigger);
  return (
    <>
      {renderTrigger?.(() => setIsOpen(true))}
      {isOpen && <PasswordSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
