import { createFormatters } from '@console/utils/formatters';

import { useOrganization } from './useOrganization';

// Intl formatters are expensive to construct, and a board has hundreds of callers.
const formattersByTimeZone = new Map();

function getFormatters(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatters({ locale: navigator.language, timeZone }));
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns formatters for the browser's locale and the organization's time zone. */
export const useFormatters = () => getFormatters(useOrganization().timeZone);
