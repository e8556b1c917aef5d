import { memo } from 'react';

import { useFormatters } from '@console/hooks/useFormatters';
import { useNow } from '@console/hooks/useNow';
import { getDayFraction, listHourStarts } from '@console/schedule/timelineLayout';
import { HOUR_MS } from '@console/utils/zonedTime';

const getOffsetStyle = (instant, dayBounds) => ({ left: `${getDayFraction(instant, dayBounds) * 100}%` });

/** The hour labels above the rows. When the whole day is shown, there is room for only every second one. */
export const HourLabels = memo(function HourLabels({ dayBounds, isWholeDay }) {
  const { formatHour, formatTime } = useFormatters();
  const now = useNow();
  const hoursPerLabel = isWholeDay ? 2 : 1;
  const isUnderNowLabel = (hourStart) => {
    const labelOffset = (now - hourStart) / (hoursPerLabel * HOUR_MS);
    return labelOffset > -0.35 && labelOffset < 0.75 && now >= dayBounds.start && now < dayBounds.end;
  };
  const hourStarts = listHourStarts(dayBounds).filter(
    (hourStart, index) => index % hoursPerLabel === 0 && !isUnderNowLabel(hourStart),
  );

  return (
    <div aria-hidden className="sticky top-0 z-20 flex h-7 border-b border-divider bg-surface text-xs text-muted">
      <div className="sticky left-0 z-10 w-[--name-width] shrink-0 bg-surface" />
      <div className="relative flex-1 overflow-hidden">
        {hourStarts.map((hourStart) => (
          <span
            key={hourStart}
            style={getOffsetStyle(hourStart, dayBounds)}
            className="absolute top-1.5 whitespace-nowrap pl-1"
          >
            {formatHour(hourStart)}
          </span>
        ))}
        <AtCurrentTime dayBounds={dayBounds} className="top-1 -translate-x-1/2 border-x-4 border-surface bg-surface">
          {(now) => (
            <span className="block whitespace-nowrap rounded-full bg-danger px-2 py-0.5 font-semibold text-on-primary">
              {formatTime(now)}
            </span>
          )}
        </AtCurrentTime>
      </div>
    </div>
  );
});

/** The hour lines and the now line, behind the jobs. */
export const TimeGrid = memo(function TimeGrid({ dayBounds }) {
  return (
    <div aria-hidden className="pointer-events-none absolute inset-y-0 left-[--name-width] right-0">
      {listHourStarts(dayBounds).map((hourStart) => (
        <div
          key={hourStart}
          style={getOffsetStyle(hourStart, dayBounds)}
          className="absolute inset-y-0 w-px bg-divider/70"
        />
      ))}
      <AtCurrentTime dayBounds={dayBounds} className="inset-y-0 -ml-px w-0.5 bg-danger" />
    </div>
  );
});

function AtCurrentTime({ dayBounds, className, children }) {
  const now = useNow();
  if (now < dayBounds.start || now >= dayBounds.end) return null;
  return (
    <div style={getOffsetStyle(now, dayBounds)} className={`absolute ${className}`}>
      {children?.(now)}
    </div>
  );
}
