import { useQuery } from '@tanstack/react-query';

import { fieldDefinitionsQuery } from '@console/api/queries';

/** Queries every field definition, archived ones included. */
export const useFieldDefinitions = () => useQuery(fieldDefinitionsQuery);
