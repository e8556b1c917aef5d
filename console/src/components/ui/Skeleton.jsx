import { joinClasses } from '@console/utils/joinClasses';

export function Skeleton({ className }) {
  return <div className={joinClasses('animate-pulse rounded-lg bg-secondary', className)} />;
}

export function SkeletonRows({ rowCount = 5 }) {
  return (
    <div role="status" aria-label="Loading" className="space-y-5 p-5">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex items-center gap-3">
          <Skeleton className="size-9 shrink-0 !rounded-full" />
          <div className="flex-1 space-y-2">
            <Skeleton className={index % 2 === 0 ? 'h-3 w-3/5' : 'h-3 w-2/5'} />
            <Skeleton className="h-3 w-1/4" />
          </div>
        </div>
      ))}
    </div>
  );
}
