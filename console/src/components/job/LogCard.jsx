import { MessageSquareText } from 'lucide-react';

import { STATUS_LABELS } from '@/domain/jobStatus';
import { joinDetails } from '@/utils/wording';
import { Card, Pill } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useNow } from '@console/hooks/useNow';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';
import { joinClasses } from '@console/utils/joinClasses';

import { NoteForm } from './NoteForm';

const NOTE_APPEARANCE = { icon: MessageSquareText, fillClassName: 'bg-secondary text-primary' };

export function LogCard({ job }) {
  return (
    <Card title="Log">
      <NoteForm jobId={job.id} />
      <ol className="mt-5 empty:hidden">
        {[...job.reports].reverse().map((report) => (
          <LogEntry key={report.id} report={report} />
        ))}
      </ol>
    </Card>
  );
}

function LogEntry({ report }) {
  const now = useNow();
  const { formatRecentTime } = useFormatters();
  const { icon: Icon, fillClassName } = STATUS_APPEARANCES[report.statusTo] ?? NOTE_APPEARANCE;
  const author = report.authorRole === 'dispatcher' ? `${report.authorName} (office)` : report.authorName;

  return (
    <li className="group relative flex gap-3 pb-4 last:pb-0">
      <span className="absolute bottom-0 left-4 top-8 w-px bg-divider group-last:hidden" />
      <span
        className={joinClasses(
          'flex size-8 shrink-0 items-center justify-center rounded-full',
          report.isApplied ? fillClassName : NOTE_APPEARANCE.fillClassName,
        )}
      >
        <Icon size={15} />
      </span>
      <div className="min-w-0 flex-1">
        <p className="whitespace-pre-line break-words font-medium">{report.note || STATUS_LABELS[report.statusTo]}</p>
        <p className="break-words text-[13px] text-muted">
          {joinDetails(author, formatRecentTime(report.createdAt, now))}
        </p>
      </div>
      {!report.isApplied && <Pill tone="warning">Not applied</Pill>}
    </li>
  );
}
