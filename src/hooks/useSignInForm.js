import { useState } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { isBlank } from '@/domain/text';

import { useExclusivePress } from './useExclusivePress';

function findMissingCredentials({ username, password }) {
  return {
    ...(isBlank(username) && { username: 'Enter your username.' }),
    ...(password === '' && { password: 'Enter your password.' }),
  };
}

/** Holds credentials in memory only. `errors.form` is a SignInError that concerns neither input. */
export function useSignInForm(initialUsername = '') {
  const { signIn } = useSession();
  const [credentials, setCredentials] = useState({ username: initialUsername, password: '' });
  const [errors, setErrors] = useState({});

  const { handlePress: submit, isPending: isSubmitting } = useExclusivePress(async () => {
    const missingCredentials = findMissingCredentials(credentials);
    setErrors(missingCredentials);
    if (Object.keys(missingCredentials).length > 0) return;
    try {
      await signIn(credentials);
    } catch (error) {
      setErrors(error.code === 'invalid_credentials' ? { password: error.userMessage } : { form: error });
    }
  });

  const getInputProps = (name) => ({
    value: credentials[name],
    error: errors[name],
    onChangeText(value) {
      setCredentials((current) => ({ ...current, [name]: value }));
      setErrors({});
    },
  });

  return { getInputProps, formError: errors.form, isSubmitting, submit };
}
