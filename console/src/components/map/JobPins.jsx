import { X } from 'lucide-react';
import { useState } from 'react';

import { formatAddress } from '@/domain/address';
import { IconButton } from '@console/components/ui';

import { clusterJobs } from './clusterJobs';
import { JobLinkList } from './JobLinkList';
import { JobPin } from './JobPin';
import { useMapView } from './useMapView';

/** The pins of `jobs`, and the list of the jobs under the selected pin. */
export function JobPins({ jobs }) {
  const clusters = clusterJobs(jobs, useMapView());
  const [selectedJobIds, setSelectedJobIds] = useState([]);
  const isSelected = ({ id }) => selectedJobIds.includes(id);
  const selectedJobs = jobs.filter(isSelected);

  return (
    <>
      {clusters.map(([cellKey, cluster]) => (
        <JobPin key={cellKey} jobs={cluster} isSelected={cluster.some(isSelected)} onSelect={setSelectedJobIds} />
      ))}
      {selectedJobs.length > 0 && (
        <div className="absolute left-3 top-3 flex max-h-[calc(100%-1.5rem)] w-96 max-w-[calc(100%-5rem)] flex-col rounded-card bg-surface p-1.5 shadow-lg">
          <div className="flex items-center gap-2 pl-2.5">
            <p className="min-w-0 flex-1 truncate text-[13px] text-muted">
              {selectedJobs.length > 1 ? `${selectedJobs.length} jobs here` : formatAddress(selectedJobs[0])}
            </p>
            <IconButton icon={X} label="Close" onClick={() => setSelectedJobIds([])} />
          </div>
          <div className="min-h-0 overflow-y-auto">
            <JobLinkList jobs={selectedJobs} showsAssignee />
          </div>
        </div>
      )}
    </>
  );
}
