import { FieldsForm } from '@/components/editFields/FieldsForm';
import { JobGuard } from '@/components/job/JobGuard';

const TITLE = 'Job fields';

export function EditFieldsScreen({ route: { params } }) {
  return (
    <JobGuard jobId={params.jobId} title={TITLE}>
      {(job) => <FieldsForm title={TITLE} job={job} focusFieldKey={params.focusFieldKey} />}
    </JobGuard>
  );
}
