import { createContext, useContext, useMemo } from 'react';

import { SessionProvider } from './SessionContext';

const ServicesContext = createContext(null);

export function ServicesProvider({ adapters, services, children }) {
  const value = useMemo(() => ({ adapters, services }), [adapters, services]);
  return (
    <ServicesContext value={value}>
      <SessionProvider session={services.session}>{children}</SessionProvider>
    </ServicesContext>
  );
}

function useServicesContext() {
  const value = useContext(ServicesContext);
  if (!value) throw new Error('useAdapters and useServices must be called inside ServicesProvider');
  return value;
}

export function useAdapters() {
  return useServicesContext().adapters;
}

export function useServices() {
  return useServicesContext().services;
}
