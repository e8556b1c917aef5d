import { CloudOff } from 'lucide-react';
import { Outlet, ScrollRestoration } from 'react-router';

import { Banner, ToastRegion } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useLiveEvents } from '@console/hooks/useLiveEvents';

import { TopBar } from './TopBar';

export function ConsoleLayout() {
  const connection = useLiveEvents();
  const { formatTime } = useFormatters();

  return (
    // A page that marks itself `data-fills-viewport` scrolls inside its own panels on a wide screen.
    <div className="flex min-h-dvh flex-col lg:has-[[data-fills-viewport]]:h-dvh print:block">
      <header className="z-30 lg:sticky lg:top-0 print:hidden">
        <TopBar connectionState={connection.state} />
        {connection.state === 'lost' && (
          <Banner icon={CloudOff} className="!rounded-none sm:px-6">
            <strong>Connection lost at {formatTime(connection.lostAt)}.</strong> What you see may be out of date.
            Reconnecting…
          </Banner>
        )}
      </header>
      <main id="content" tabIndex={-1} className="flex min-h-0 flex-1 flex-col !outline-none print:block">
        <Outlet />
      </main>
      <ToastRegion />
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </div>
  );
}
