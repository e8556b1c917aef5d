import { useSession } from '@console/contexts/SessionContext';

/** Returns the organization, which is loaded before any page renders. */
export const useOrganization = () => useSession().organization;
