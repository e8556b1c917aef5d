import { Dices } from 'lucide-react';

import { LIMITS } from '@/domain/limits';
import { Button, TextInput } from '@console/components/ui';

// 32 characters, so that a random byte maps to them evenly. None is easily mistaken for another.
const PASSWORD_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const GENERATED_LENGTH = 12;

function generatePassword() {
  const bytes = crypto.getRandomValues(new Uint8Array(GENERATED_LENGTH));
  const characters = Array.from(bytes, (byte) => PASSWORD_ALPHABET[byte % PASSWORD_ALPHABET.length]);
  return characters.join('').match(/.{4}/g).join('-');
}

/** The text is visible because the dispatcher must pass it on, and the browser must not save it as their own. */
export function PasswordInput(props) {
  return (
    <div className="flex items-start gap-2">
      <TextInput
        className="flex-1"
        hint={`At least ${LIMITS.passwordMinLength} characters. Pass it on now: it is not shown again.`}
        autoComplete="off"
        autoCapitalize="none"
        spellCheck={false}
        {...props}
      />
      <Button
        variant="secondary"
        icon={Dices}
        className="mt-[26px]"
        onClick={() => props.onValueChange(generatePassword())}
      >
        Generate
      </Button>
    </div>
  );
}
