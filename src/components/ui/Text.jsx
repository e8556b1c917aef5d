import { Text as NativeText } from 'react-native';

// Large styles scale less than body text, as the system's own do, so that a title fits at 200% font scale.
const VARIANTS = {
  title: { className: 'text-title tracking-tight', weight: 'bold', maxScale: 1.4 },
  heading: { className: 'text-heading tracking-tight', weight: 'bold', maxScale: 1.6 },
  subheading: { className: 'text-subheading', weight: 'bold', maxScale: 1.8 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  supporting: { className: 'text-supporting', weight: 'regular', color: 'muted', maxScale: 2 },
  label: { className: 'text-label', weight: 'semibold', color: 'muted', maxScale: 2 },
};

const WEIGHT_CLASSES = { regular: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

const COLOR_CLASSES = {
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  onHeader: 'text-on-header',
  header: 'text-header',
  headerMuted: 'text-header-muted',
  muted: 'text-muted',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  info: 'text-info',
};

/** Set size, color and weight through the props: a class for the same property does not reliably override them. */
export function Text({ variant = 'body', color, weight, className = '', ...textProps }) {
  const defaults = VARIANTS[variant];
  const colorClass = COLOR_CLASSES[color ?? defaults.color ?? 'primary'];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      className={`${defaults.className} ${WEIGHT_CLASSES[weight ?? defaults.weight]} ${colorClass} ${className}`}
      {...textProps}
    />
  );
}
