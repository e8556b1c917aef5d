import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/**
 * @returns {import('@/services/api/schema').components['schemas']['ConsoleSession'] & {
 *   organization: import('@/services/api/schema').components['schemas']['Organization'],
 *   isExpired: boolean,
 *   expireSession: () => void,
 * }}
 */
export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}
