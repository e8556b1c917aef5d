import { joinClasses } from '@console/utils/joinClasses';

const STATE_APPEARANCES = {
  connecting: { label: 'Connecting', dotClassName: 'bg-header-muted' },
  live: { label: 'Live', dotClassName: 'bg-header-accent' },
  lost: { label: 'Offline', dotClassName: 'animate-pulse bg-amber-400' },
};

export function LiveIndicator({ state }) {
  const { label, dotClassName } = STATE_APPEARANCES[state];

  return (
    <p role="status" aria-label="Connection" className="mr-2 flex shrink-0 items-center gap-2 text-header-muted">
      <span className={joinClasses('size-2 rounded-full', dotClassName)} />
      {label}
    </p>
  );
}
