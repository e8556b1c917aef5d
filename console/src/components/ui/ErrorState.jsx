import { CircleAlert, RotateCw } from 'lucide-react';

import { getErrorMessage } from '@console/api/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ title = 'This didn’t load', error, onRetry }) {
  const retryButton = (
    <Button variant="secondary" icon={RotateCw} onClick={() => onRetry()}>
      Try again
    </Button>
  );

  return (
    <div role="alert">
      <EmptyState icon={CircleAlert} title={title} action={retryButton}>
        {getErrorMessage(error)}
      </EmptyState>
    </div>
  );
}
