import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** Renders `children(query.data)`, or the skeleton or error state while the query has no data. */
export function QueryContent({ query, errorTitle, skeleton = <SkeletonRows />, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
