import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

export function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
