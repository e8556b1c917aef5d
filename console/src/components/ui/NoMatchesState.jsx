import { SearchX } from 'lucide-react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NoMatchesState({ title, onClear }) {
  const clearButton = (
    <Button variant="secondary" onClick={onClear}>
      Clear filters
    </Button>
  );
  return (
    <EmptyState icon={SearchX} title={title} action={clearButton}>
      Check the spelling, or search with fewer filters.
    </EmptyState>
  );
}
