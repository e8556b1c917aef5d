import { SearchX } from 'lucide-react';

import { Button, Card, EmptyState, Page } from '@console/components/ui';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={SearchX}
          title="Nothing is at this address"
          action={<Button to="/board">Go to the board</Button>}
        >
          The link may be mistyped, or belong to another company.
        </EmptyState>
      </Card>
    </Page>
  );
}
