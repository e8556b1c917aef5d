import { CalendarDays, ChevronLeft, ChevronRight } from 'lucide-react';
import { useRef } from 'react';

import { isCalendarDate } from '@/domain/fields';
import { Button, IconButton } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useSelectedDay } from '@console/hooks/useSelectedDay';
import { shiftDay } from '@console/utils/zonedTime';

export function DayNavigator() {
  const { day, today, selectDay } = useSelectedDay();
  const { formatDay, formatDayHeading } = useFormatters();
  const dateInputRef = useRef(null);
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);

  return (
    <div className="relative flex flex-wrap items-center">
      <IconButton icon={ChevronLeft} label="Previous day" onClick={() => selectDay(shiftDay(day, -1))} />
      <IconButton icon={ChevronRight} label="Next day" onClick={() => selectDay(shiftDay(day, 1))} />
      <h2 aria-live="polite" className="mx-1.5 whitespace-nowrap text-lg font-bold">
        {isThisYear ? formatDayHeading(day) : formatDay(day)}
      </h2>
      <IconButton icon={CalendarDays} label="Choose a day" onClick={() => dateInputRef.current.showPicker()} />
      <input
        ref={dateInputRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={day}
        onChange={({ target }) => isCalendarDate(target.value) && selectDay(target.value)}
        className="pointer-events-none absolute bottom-0 left-16 size-0 opacity-0"
      />
      {day !== today && (
        <Button variant="secondary" size="sm" className="ml-1" onClick={() => selectDay(today)}>
          Today
        </Button>
      )}
    </div>
  );
}
