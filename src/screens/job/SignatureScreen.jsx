import { JobGuard } from '@/components/job/JobGuard';
import { SignatureForm } from '@/components/signature/SignatureForm';

const TITLE = 'Signature';

export function SignatureScreen({ route: { params } }) {
  return (
    <JobGuard jobId={params.jobId} title={TITLE}>
      {(job) => <SignatureForm title={TITLE} job={job} />}
    </JobGuard>
  );
}
