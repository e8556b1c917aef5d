import { ChevronLeft, ChevronRight } from 'lucide-react';

import { IconButton } from './IconButton';

/** Previous and next buttons below a list. A missing handler disables its button; a single page renders nothing. */
export function Pagination({ pageNumber, onPrevious, onNext }) {
  if (!onPrevious && !onNext) return null;

  const createClickHandler = (showPage) => () => {
    showPage();
    document.documentElement.scrollIntoView();
  };

  return (
    <nav aria-label="Pages" className="flex items-center justify-end gap-3 border-t border-divider px-5 py-3">
      <span role="status" className="text-muted">
        Page {pageNumber}
      </span>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        variant="secondary"
        disabled={!onPrevious}
        onClick={createClickHandler(onPrevious)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        variant="secondary"
        disabled={!onNext}
        onClick={createClickHandler(onNext)}
      />
    </nav>
  );
}
