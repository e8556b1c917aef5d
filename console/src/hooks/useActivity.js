import { useQuery } from '@tanstack/react-query';

import { activityQuery } from '@console/api/queries';

export const useActivity = () => useQuery(activityQuery);
