import { CircleAlert } from 'lucide-react';

import { Button, Card, EmptyState, Page } from '@console/components/ui';

/** Shown for a render error, and for a page chunk that a newer deployment no longer serves. */
export function CrashPage() {
  return (
    <Page title="Something went wrong">
      <Card>
        <EmptyState
          icon={CircleAlert}
          title="This page couldn’t be shown"
          action={<Button onClick={() => location.reload()}>Reload</Button>}
        >
          Nothing that was saved is lost. Check your connection, then reload.
        </EmptyState>
      </Card>
    </Page>
  );
}
