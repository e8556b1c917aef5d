import { Link } from 'react-router';

import { useFieldDefinitions } from '@console/hooks/useFieldDefinitions';
import { useFormatters } from '@console/hooks/useFormatters';

import { describeRejectedChange, REJECTION_EXPLANATIONS } from './describeRejectedChange';
import { DetailList } from './DetailList';
import { StoredImage } from './StoredImage';

/** Shows what workers recorded that the server did not apply, and why. */
export function RejectedChangeList({ changes, showsJobLink }) {
  const formatters = useFormatters();
  const definitions = useFieldDefinitions().data ?? [];

  return (
    <ul className="space-y-3">
      {changes.map((change) => {
        const { title, details } = describeRejectedChange(change, { definitions, formatters });
        return (
          <li key={change.id} className="overflow-hidden rounded-input border border-divider">
            <div className="bg-warning-surface px-4 py-2.5 text-warning">
              <div className="flex flex-wrap justify-between gap-x-4">
                <p className="min-w-0 break-words font-semibold">
                  {title} by {change.workerName}
                </p>
                <p>{formatters.formatDateTime(change.createdAt)}</p>
              </div>
              <p>{REJECTION_EXPLANATIONS[change.reason]}</p>
            </div>
            <div className="space-y-3 px-4 py-3 empty:hidden">
              {details.length > 0 && <DetailList details={details} />}
              {change.remotePath && (
                <a href={change.remotePath} target="_blank" rel="noreferrer" className="block w-40 rounded-xl">
                  <StoredImage
                    path={change.remotePath}
                    alt={title}
                    className="h-28 w-40 rounded-xl bg-white object-contain"
                  />
                </a>
              )}
              {showsJobLink && change.jobId && (
                <Link to={`/jobs/${change.jobId}`} className="text-link inline-block">
                  Open job
                </Link>
              )}
            </div>
          </li>
        );
      })}
    </ul>
  );
}
