import { Activity, Camera, MessageSquareText, Plus, ReceiptText, Signature, TriangleAlert } from 'lucide-react';
import { memo } from 'react';
import { Link } from 'react-router';

import { EmptyState, QueryContent } from '@console/components/ui';
import { useActivity } from '@console/hooks/useActivity';
import { useFormatters } from '@console/hooks/useFormatters';
import { useClockValue } from '@console/hooks/useNow';
import { describeActivity, groupActivities } from '@console/schedule/activityFeed';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';

const APPEARANCES_BY_KIND = {
  job_created: { icon: Plus },
  note_added: { icon: MessageSquareText },
  photo_added: { icon: Camera },
  signature_added: { icon: Signature },
  document_issued: { icon: ReceiptText },
  change_rejected: { icon: TriangleAlert, fillClassName: 'bg-warning-surface text-warning' },
};

export const ActivityFeed = memo(function ActivityFeed() {
  return (
    <section aria-label="Activity" className="flex min-h-0 flex-1 flex-col max-lg:max-h-96">
      <h2 className="section-label px-1 pb-2 pt-1">Activity</h2>
      <div className="min-h-0 flex-1 overflow-y-auto rounded-card bg-surface">
        <QueryContent query={useActivity()} errorTitle="Activity didn’t load">
          {(activities) =>
            activities.length === 0 ? (
              <EmptyState icon={Activity} title="Nothing yet">
                Arrivals, photos and invoices appear here as they happen.
              </EmptyState>
            ) : (
              <ol className="p-1.5">
                {groupActivities(activities).map((activity) => (
                  <ActivityItem key={activity.id} activity={activity} />
                ))}
              </ol>
            )
          }
        </QueryContent>
      </div>
    </section>
  );
});

function ActivityItem({ activity }) {
  const { formatMoney, formatRecentTime } = useFormatters();
  const time = useClockValue((now) => formatRecentTime(activity.occurredAt, now));
  const [before, after] = describeActivity(activity, formatMoney);
  const { icon: Icon, fillClassName = 'bg-secondary' } =
    APPEARANCES_BY_KIND[activity.kind] ?? STATUS_APPEARANCES[activity.statusTo];
  const showsNote = activity.kind === 'note_added' || activity.statusTo === 'paused';

  return (
    <li>
      <Link
        to={`/jobs/${activity.jobId}`}
        className="flex gap-2.5 rounded-xl p-2 text-[13px] leading-[18px] -outline-offset-2 hover:bg-background"
      >
        <span className={`flex size-8 shrink-0 items-center justify-center rounded-full ${fillClassName}`}>
          <Icon size={15} />
        </span>
        <span className="min-w-0 break-words">
          <span className="line-clamp-3">
            {before} <strong className="font-semibold">{activity.customerName}</strong> {after}
          </span>
          {showsNote && activity.note && <span className="line-clamp-2 text-muted">“{activity.note}”</span>}
          <span className="block text-xs text-muted">{time}</span>
        </span>
      </Link>
    </li>
  );
}
