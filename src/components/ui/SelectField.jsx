import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, Pressable } from 'react-native';

import { Icon } from './Icon';
import { LabeledControl } from './LabeledControl';
import { Text } from './Text';

/** Looks like a TextField, and opens a picker through `onPress`. `value` is the text to display. */
export function SelectField({ label, value, placeholder = 'Choose…', icon = ChevronDown, onPress, ...controlProps }) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <LabeledControl label={label} {...controlProps}>
      <Pressable
        role="button"
        aria-label={`${label}, ${value || placeholder}`}
        onPress={handlePress}
        className={`min-h-14 flex-row items-center gap-3 rounded-input border bg-surface px-[15px] py-3 active:opacity-70 ${controlProps.error ? 'border-danger' : 'border-outline'}`}
      >
        <Text color={value ? 'primary' : 'muted'} className="flex-1">
          {value || placeholder}
        </Text>
        <Icon icon={icon} size={20} />
      </Pressable>
    </LabeledControl>
  );
}
