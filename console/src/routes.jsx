import { Navigate } from 'react-router';

import { ConsoleLayout } from '@console/components/layout/ConsoleLayout';
import { LoadingScreen } from '@console/components/layout/LoadingScreen';
import { SessionGate } from '@console/components/session/SessionGate';
import { CrashPage } from '@console/pages/CrashPage';
import { NotFoundPage } from '@console/pages/NotFoundPage';

const createLazyRoute = (path, exportName, importPage) => ({
  path,
  lazy: async () => ({ Component: (await importPage())[exportName] }),
});

const pageRoutes = [
  { index: true, element: <Navigate to="/board" replace /> },
  createLazyRoute('board', 'BoardPage', () => import('@console/pages/BoardPage')),
  createLazyRoute('map', 'MapPage', () => import('@console/pages/MapPage')),
  createLazyRoute('jobs', 'JobsPage', () => import('@console/pages/JobsPage')),
  createLazyRoute('jobs/import', 'JobImportPage', () => import('@console/pages/JobImportPage')),
  createLazyRoute('jobs/:id', 'JobPage', () => import('@console/pages/JobPage')),
  createLazyRoute('billing', 'BillingPage', () => import('@console/pages/BillingPage')),
  createLazyRoute('billing/:id', 'DocumentPage', () => import('@console/pages/DocumentPage')),
  createLazyRoute('team', 'TeamPage', () => import('@console/pages/TeamPage')),
  createLazyRoute('settings', 'SettingsPage', () => import('@console/pages/SettingsPage')),
  { path: '*', Component: NotFoundPage },
];

export const routes = [
  {
    element: (
      <SessionGate>
        <ConsoleLayout />
      </SessionGate>
    ),
    HydrateFallback: LoadingScreen,
    ErrorBoundary: CrashPage,
    children: [{ ErrorBoundary: CrashPage, children: pageRoutes }],
  },
];
