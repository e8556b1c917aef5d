import { createDocumentActions } from './documentActions';
import { createEntryRecorder } from './entryRecorder';
import { createJobActions } from './jobActions';
import { createMediaActions } from './mediaActions';
import { createReportActions } from './reportActions';

/** Everything that a worker can record. Each action is one transaction, and rejects with an `ActionError` if refused. */
export function createActions({ store, clock, getCoordinates }) {
  const recordEntries = createEntryRecorder({ store, clock });
  const dependencies = { recordEntries, clock, getCoordinates, worker: store.worker };
  return {
    ...createJobActions(dependencies),
    ...createReportActions(dependencies),
    ...createMediaActions(dependencies),
    ...createDocumentActions(dependencies),
  };
}
