import { useQuery } from '@tanstack/react-query';

import { workersQuery } from '@console/api/queries';

const selectAssignableWorkers = (workers) => workers.filter((worker) => worker.role === 'worker' && worker.isActive);

/** Queries every account, dispatchers and deactivated accounts included. */
export const useWorkers = () => useQuery(workersQuery);

export const useAssignableWorkers = () => useQuery({ ...workersQuery, select: selectAssignableWorkers });
