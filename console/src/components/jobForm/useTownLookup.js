import { useEffect, useEffectEvent, useRef } from 'react';

import { getErrorStatus } from '@console/api/errors';
import { usePostcodeLookup } from '@console/hooks/usePostcodeLookup';

/** Looks up an edited postcode and fills the form's town, unless the dispatcher typed one. */
export function useTownLookup(form) {
  const { lookup, error } = usePostcodeLookup(form.editedProperties.postcode ?? '');
  const filledTownRef = useRef(form.values.town);

  const fillTown = useEffectEvent((town) => {
    if (form.values.town !== '' && form.values.town !== filledTownRef.current) return;
    filledTownRef.current = town;
    form.setValue('town', town);
  });
  useEffect(() => {
    if (lookup) fillTown(lookup.town);
  }, [lookup]);

  const towns = lookup?.towns ?? [];
  const match = towns.find(({ town }) => town === form.properties.town) ?? lookup;
  return {
    townNames: towns.map(({ town }) => town),
    hint:
      error && (getErrorStatus(error) === 404 ? 'Not found, so the job gets no map pin.' : 'Lookup is unavailable.'),
    coordinates: { lat: match?.lat ?? null, lng: match?.lng ?? null },
  };
}
