import { Pressable } from 'react-native';

import { useExclusivePress } from '@/hooks/useExclusivePress';

import { Icon } from './Icon';

const VARIANTS = {
  secondary: { className: 'bg-secondary', color: 'primary' },
  surface: { className: 'bg-surface', color: 'primary' },
  plain: { className: '', color: 'primary' },
  header: { className: 'bg-header-control', color: 'onHeader' },
  plainHeader: { className: '', color: 'onHeader' },
};

/** `label` is read by screen readers only. */
export function IconButton({ icon, label, variant = 'secondary', color, isDisabled = false, onPress, className = '' }) {
  const { handlePress } = useExclusivePress(onPress);
  const defaults = VARIANTS[variant];
  const stateClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${defaults.className} ${stateClass} ${className}`}
    >
      <Icon icon={icon} color={color ?? defaults.color} />
    </Pressable>
  );
}
