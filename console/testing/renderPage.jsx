import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { createMemoryRouter, RouterProvider } from 'react-router';

import { createQueryClient } from '@console/api/queryClient';
import { ToastRegion } from '@console/components/ui';
import { dismissToast, getToasts } from '@console/components/ui/toasts';
import { SessionContext } from '@console/contexts/SessionContext';

import { createOrganization, createTeamMember } from './factories';

afterEach(() => act(() => getToasts().forEach(({ id }) => dismissToast(id))));

/** Renders `element` for a signed-in dispatcher at `url`, under the route pattern `path`. */
export function renderPage(element, { path = '/', url = path, organization = createOrganization() } = {}) {
  const queryClient = createQueryClient();
  const worker = createTeamMember({ id: 'dispatcher-1', role: 'dispatcher', displayName: 'Dana Reyes' });
  const routes = [
    { path, element },
    { path: '*', element: null },
  ];
  const router = createMemoryRouter(routes, { initialEntries: [url] });

  render(
    <QueryClientProvider client={queryClient}>
      <SessionContext value={{ worker, organization, hasBasemap: false, isExpired: false }}>
        <RouterProvider router={router} />
        <ToastRegion />
      </SessionContext>
    </QueryClientProvider>,
  );
  return { queryClient, router, user: userEvent.setup() };
}
