import { joinClasses } from '@console/utils/joinClasses';

export const TONE_CLASSES = {
  neutral: 'bg-secondary text-primary',
  info: 'bg-info-surface text-info',
  success: 'bg-status-on-site-fill text-status-on-site-text',
  warning: 'bg-warning-surface text-warning',
  danger: 'bg-status-cancelled-fill text-status-cancelled-text',
};

export function Pill({ tone = 'neutral', colorClassName = TONE_CLASSES[tone], icon: Icon, children }) {
  return (
    <span
      className={joinClasses(
        'inline-flex h-6 shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-2.5 text-xs font-semibold',
        colorClassName,
      )}
    >
      {Icon && <Icon size={13} />}
      {children}
    </span>
  );
}
