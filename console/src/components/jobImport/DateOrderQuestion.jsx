import { CalendarSearch } from 'lucide-react';

import { Button, Card, EmptyState } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

function formatDayAndMonth(day, month, locale) {
  return new Date(2000, month - 1, day).toLocaleDateString(locale, { day: 'numeric', month: 'long' });
}

/** Offers both readings of `cell`, which starts with two numbers of at most 12. */
export function DateOrderQuestion({ cell, onAnswer }) {
  const { locale } = useFormatters();
  const [first, second] = cell.match(/\d+/g).map(Number);

  const answers = (
    <div className="flex flex-wrap justify-center gap-2">
      <Button variant="secondary" onClick={() => onAnswer('day_first')}>
        {formatDayAndMonth(first, second, locale)} (day first)
      </Button>
      <Button variant="secondary" onClick={() => onAnswer('month_first')}>
        {formatDayAndMonth(second, first, locale)} (month first)
      </Button>
    </div>
  );

  return (
    <Card isFlush>
      <EmptyState icon={CalendarSearch} title={`Which date is “${cell}”?`} action={answers}>
        It can be read both ways. Your answer applies to every date in the file.
      </EmptyState>
    </Card>
  );
}
