import { useThemeColors } from '@/hooks/useThemeColors';

/** Draws a decorative lucide icon. `color` is the name of a theme color. */
export function Icon({ icon: LucideIcon, color = 'primary', size = 22, strokeWidth = 2 }) {
  const colors = useThemeColors();
  return (
    <LucideIcon aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} style={{ flexShrink: 0 }} />
  );
}
