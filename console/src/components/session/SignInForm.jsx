import { useState } from 'react';

import { Button, ErrorBanner, TextInput } from '@console/components/ui';
import { useSignIn } from '@console/hooks/useAuthentication';

/** With `fixedUsername`, the form asks only for that account's password. */
export function SignInForm({ fixedUsername, onSignedIn }) {
  const [username, setUsername] = useState(fixedUsername ?? '');
  const [password, setPassword] = useState('');
  const { signIn, isPending, errorMessage } = useSignIn();

  function handleSubmit(event) {
    event.preventDefault();
    if (!isPending) signIn({ username, password }, { onSuccess: onSignedIn });
  }

  return (
    <form onSubmit={handleSubmit} className="space-y-4">
      <TextInput
        label="Username"
        name="username"
        autoComplete="username"
        autoCapitalize="none"
        spellCheck={false}
        required
        autoFocus={!fixedUsername}
        readOnly={Boolean(fixedUsername)}
        value={username}
        onValueChange={setUsername}
      />
      <TextInput
        label="Password"
        name="password"
        type="password"
        autoComplete="current-password"
        required
        value={password}
        onValueChange={setPassword}
      />
      <ErrorBanner error={errorMessage} />
      <Button type="submit" isPending={isPending} className="!h-12 w-full">
        Sign in
      </Button>
    </form>
  );
}
