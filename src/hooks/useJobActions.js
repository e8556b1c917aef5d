import { useAccount } from '@/contexts/SessionContext';

/** Returns the actions of `createActions`. Each resolves once the job's queries hold its effect. */
export function useJobActions() {
  return useAccount().actions;
}
