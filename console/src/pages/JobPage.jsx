import { Lock, Pencil, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useParams } from 'react-router';

import { isActiveStatus } from '@/domain/jobStatus';
import { joinDetails } from '@/utils/wording';
import { getErrorStatus } from '@console/api/errors';
import { AssigneeCard } from '@console/components/job/AssigneeCard';
import { DetailsCard } from '@console/components/job/DetailsCard';
import { DocumentsCard } from '@console/components/job/DocumentsCard';
import { FieldsCard } from '@console/components/job/FieldsCard';
import { LogCard } from '@console/components/job/LogCard';
import { PhotosCard } from '@console/components/job/PhotosCard';
import { RejectedChangeList } from '@console/components/job/RejectedChangeList';
import { SignatureCard } from '@console/components/job/SignatureCard';
import { StatusMenu } from '@console/components/job/StatusMenu';
import { EditJobDialog } from '@console/components/jobForm/EditJobDialog';
import { Button, Card, EmptyState, Page, Pill, QueryContent, StatusPill } from '@console/components/ui';
import { useJob } from '@console/hooks/useJob';

const BACK_LINK = { to: '/jobs', label: 'Jobs' };
// A malformed id fails request validation.
const MISSING_JOB_STATUSES = [400, 404, 422];

export function JobPage() {
  const query = useJob(useParams().id);
  if (query.data) return <JobContent key={query.data.id} job={query.data} />;

  return (
    <Page title="Job" backLink={BACK_LINK}>
      <Card isFlush>
        {MISSING_JOB_STATUSES.includes(getErrorStatus(query.error)) ? (
          <EmptyState icon={SearchX} title="This job doesn’t exist" action={<Button to="/jobs">See all jobs</Button>}>
            The link may be mistyped, or belong to another company.
          </EmptyState>
        ) : (
          <QueryContent query={query} errorTitle="The job didn’t load" />
        )}
      </Card>
    </Page>
  );
}

function JobContent({ job }) {
  const [editor, setEditor] = useState(null);

  const actions = (
    <>
      {isActiveStatus(job.status) ? (
        <Button variant="surface" icon={Pencil} onClick={() => setEditor({ isScheduleOnly: false })}>
          Edit
        </Button>
      ) : (
        <Pill icon={Lock} colorClassName="text-muted">
          Read-only
        </Pill>
      )}
      <StatusMenu job={job} />
    </>
  );

  return (
    <Page
      title={job.customerName}
      subtitle={joinDetails(job.number, job.createdInField && 'Raised in the field')}
      badge={<StatusPill status={job.status} isUnassigned={job.assigneeId === null} />}
      actions={actions}
      backLink={BACK_LINK}
    >
      <div className="grid items-start gap-4 lg:grid-cols-[minmax(0,1fr)_26rem]">
        <div className="min-w-0 space-y-4">
          <DetailsCard job={job} />
          {job.rejectedChanges.length > 0 && (
            <Card title="Changes that were not applied">
              <RejectedChangeList changes={job.rejectedChanges} />
            </Card>
          )}
          <FieldsCard job={job} />
          <PhotosCard photos={job.photos} />
          <div className="grid gap-4 sm:grid-cols-2">
            <SignatureCard job={job} />
            <DocumentsCard documents={job.documents} />
          </div>
        </div>
        <div className="min-w-0 space-y-4">
          <AssigneeCard job={job} onAssign={() => setEditor({ isScheduleOnly: true })} />
          <LogCard job={job} />
        </div>
      </div>
      {editor && <EditJobDialog job={job} {...editor} onClose={() => setEditor(null)} />}
    </Page>
  );
}
