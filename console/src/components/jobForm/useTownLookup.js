import { useEffect } from 'react';

import { applyPostcodeLookup, changePostcode, typeTown } from '@/domain/jobForm';
import { getErrorStatus } from '@console/api/errors';
import { usePostcodeLookup } from '@console/hooks/usePostcodeLookup';

function getPostcodeHint(error) {
  if (!error) return undefined;
  return getErrorStatus(error) === 404 ? 'Not found, so the job gets no map pin.' : 'Lookup is unavailable.';
}

/** Looks up an edited postcode, and fills the form's town and coordinates by the same rules as the phone. */
export function useTownLookup({ values, initialValues, editedProperties, mergeValues }) {
  const { lookup, error } = usePostcodeLookup(editedProperties.postcode ?? '');
  const townNames = lookup?.towns.map(({ town }) => town) ?? [];
  const isLookupUnapplied = lookup !== undefined && values.coordinates === null;

  useEffect(() => {
    if (isLookupUnapplied) mergeValues((current) => applyPostcodeLookup(current, lookup));
  }, [isLookupUnapplied, lookup, mergeValues]);

  return {
    townNames,
    coordinates: values.coordinates,
    postcodeProps: {
      hint: getPostcodeHint(error),
      onValueChange: (postcode) => mergeValues((current) => changePostcode(current, postcode, initialValues)),
    },
    townProps: {
      hint: townNames.length > 1 ? `This postcode covers ${townNames.length} towns.` : undefined,
      onValueChange: (town) => mergeValues(() => typeTown(town, lookup)),
    },
  };
}
