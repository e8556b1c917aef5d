import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { ErrorLine } from './ErrorLine';
import { Icon } from './Icon';
import { Text } from './Text';

export function Checkbox({ label, isChecked, isRequired = false, isDisabled = false, error, hint, onChange }) {
  const uncheckedClass = error ? 'border-danger' : 'border-outline';
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        className={`min-h-12 flex-row items-center gap-3 active:opacity-70 ${isDisabled ? 'opacity-60' : ''}`}
      >
        <Text weight="medium" className="flex-1">
          {isRequired ? `${label} *` : label}
        </Text>
        <View
          className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-primary bg-primary' : uncheckedClass}`}
        >
          {isChecked && <Icon icon={Check} color="onPrimary" size={18} strokeWidth={3} />}
        </View>
      </Pressable>
      <ErrorLine message={error} />
      {!error && hint ? <Text variant="supporting">{hint}</Text> : null}
    </View>
  );
}
