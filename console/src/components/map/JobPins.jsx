import { X } from 'lucide-react';
import { useState } from 'react';

import { formatCount } from '@/utils/wording';
import { formatAddress } from '@console/components/job/formatAddress';
import { IconButton } from '@console/components/ui';

import { JobLinkList } from './JobLinkList';
import { JobPin } from './JobPin';

/** Jobs of one postcode share their coordinates, so selecting a pin lists every job under it. */
export function JobPins({ jobs }) {
  const [selectedJobId, setSelectedJobId] = useState(null);
  const selectedJob = jobs.find(({ id }) => id === selectedJobId);
  const stackedJobs = jobs.filter(({ lat, lng }) => lat === selectedJob?.lat && lng === selectedJob?.lng);

  return (
    <>
      {jobs.map((job) => (
        <JobPin key={job.id} job={job} isSelected={job === selectedJob} onSelect={setSelectedJobId} />
      ))}
      {selectedJob && (
        <div className="absolute left-3 top-3 flex max-h-[calc(100%-1.5rem)] w-96 max-w-[calc(100%-5rem)] flex-col rounded-card bg-surface p-1.5 shadow-lg">
          <div className="flex items-center gap-2 pl-2.5">
            <p className="min-w-0 flex-1 truncate text-[13px] text-muted">
              {stackedJobs.length > 1 ? `${formatCount(stackedJobs.length, 'job')} here` : formatAddress(selectedJob)}
            </p>
            <IconButton icon={X} label="Close" onClick={() => setSelectedJobId(null)} />
          </div>
          <div className="min-h-0 overflow-y-auto">
            <JobLinkList jobs={stackedJobs} showsAssignee />
          </div>
        </div>
      )}
    </>
  );
}
