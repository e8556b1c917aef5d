import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';

import { joinClasses } from '@console/utils/joinClasses';

import { TONE_CLASSES } from './Pill';

const TONE_ICONS = { neutral: Info, info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export function Banner({ tone = 'warning', icon: Icon = TONE_ICONS[tone], action, className, children }) {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={joinClasses('flex items-center gap-3 rounded-input px-4 py-2.5', TONE_CLASSES[tone], className)}
    >
      <Icon size={18} className="shrink-0" />
      <div className="min-w-0 flex-1 break-words">{children}</div>
      {action}
    </div>
  );
}
