import { useQuery } from '@tanstack/react-query';

import { createJobQuery } from '@console/api/queries';

export const useJob = (jobId) => useQuery(createJobQuery(jobId));
