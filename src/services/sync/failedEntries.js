import { describeEntry, describeFailure, MISSING_FILE_ERROR } from '@/domain/outbox/wording';

import { deleteEntries, selectFailedEntries } from '../database/outboxRows';
import { getOrganizationData } from '../database/syncState';

const canDiscardEntry = (entry) => entry.lastError === MISSING_FILE_ERROR;

/** The failed list, in a worker's words. Only an upload whose file is missing can be discarded. */
export function createFailedEntries(store) {
  return {
    list: () =>
      store.read(async (connection) => {
        const entries = await selectFailedEntries(connection);
        if (entries.length === 0) return [];
        const { fieldDefinitions } = await getOrganizationData(connection);
        return entries.map((entry) => ({
          id: entry.id,
          jobId: entry.jobId,
          jobLabel: entry.context.jobLabel,
          title: describeEntry(entry, fieldDefinitions),
          reason: describeFailure(entry.lastError),
          canDiscard: canDiscardEntry(entry),
        }));
      }),

    discard: (entryId) =>
      store.write(async (connection, change) => {
        const entry = (await selectFailedEntries(connection)).find(({ id }) => id === entryId);
        if (!entry || !canDiscardEntry(entry)) return;
        await deleteEntries(connection, [entry]);
        change.jobIds.add(entry.jobId);
      }),
  };
}
