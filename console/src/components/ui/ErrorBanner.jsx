import { getErrorMessage } from '@console/api/errors';

import { Banner } from './Banner';

/** Shows a message, or says why a request failed. Renders nothing without `error`. */
export function ErrorBanner({ error, className }) {
  if (!error) return null;
  return (
    <Banner tone="danger" className={className}>
      {typeof error === 'string' ? error : getErrorMessage(error)}
    </Banner>
  );
}
