import { ClipboardList, Download, Upload } from 'lucide-react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { apiClient } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { JobFilterBar } from '@console/components/jobs/JobFilterBar';
import { createJobListParams, JOB_FILTER_NAMES } from '@console/components/jobs/jobFilters';
import { JobTable } from '@console/components/jobs/JobTable';
import { Button, Card, EmptyState, NoMatchesState, Page, Pagination, QueryContent } from '@console/components/ui';
import { usePagedQuery } from '@console/hooks/usePagedQuery';
import { useUrlFilters } from '@console/hooks/useUrlFilters';

export function JobsPage() {
  const { filters, hasFilters, updateFilters, clearFilters } = useUrlFilters(JOB_FILTER_NAMES);
  const { query, pagination } = usePagedQuery({
    path: '/dispatch/jobs',
    params: createJobListParams({ ...filters, q: useDebouncedValue(filters.q) }),
    createQueryKey: queryKeys.jobList,
  });
  const exportUrl = apiClient.getUri({ url: '/dispatch/job-exports', params: createJobListParams(filters) });

  const actions = (
    <>
      <Button variant="surface" icon={Upload} to="/jobs/import">
        Import
      </Button>
      <Button variant="surface" icon={Download} href={exportUrl} download>
        {hasFilters ? 'Export results' : 'Export all'}
      </Button>
    </>
  );

  function renderJobs({ jobs }) {
    if (jobs.length > 0) return <JobTable jobs={jobs} />;
    if (hasFilters) return <NoMatchesState title="No jobs match" onClear={clearFilters} />;
    return (
      <EmptyState icon={ClipboardList} title="No jobs yet" action={<Button to="/jobs/import">Import jobs</Button>}>
        Create one with New job, or bring in your schedule from a spreadsheet.
      </EmptyState>
    );
  }

  return (
    <Page title="Jobs" subtitle="Every job, latest start first." actions={actions}>
      <Card isFlush>
        <JobFilterBar filters={filters} onChange={updateFilters} />
        <QueryContent query={query} errorTitle="Jobs couldn’t be loaded">
          {renderJobs}
        </QueryContent>
        <Pagination {...pagination} />
      </Card>
    </Page>
  );
}
