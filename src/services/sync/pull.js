import { deleteUnusedFiles } from './pruning';
import { storePage } from './storePage';
import { selectAcceptedEntries } from '../database/outboxRows';
import { getSyncState } from '../database/syncState';

async function fetchPage({ api, store, clock }) {
  const { cursor } = await store.read(getSyncState);
  const { pendingCount, failedCount } = await store.countEntries();
  const page = await api.pullChanges({ since: cursor ?? undefined, pendingCount, failedCount });
  clock.setServerTime(page.serverTime);
  return page;
}

/**
 * Pulls pages up to the last one, and resolves to whether the sync needs another pass. It does after a new epoch, to
 * resend before it pulls on, and after a page with changes, because the next pull confirms that page to the server.
 */
export async function pullChanges(context) {
  const acceptedEntries = await context.store.read(selectAcceptedEntries);
  for (;;) {
    const page = await fetchPage(context);
    const { changes, isFirstDownload, mustResend, droppedFiles } = await storePage(context, page, acceptedEntries);
    await deleteUnusedFiles(context, droppedFiles);
    if (changes.length > 0) await context.emitPull({ changes, isFirstDownload });

    if (mustResend) return true;
    if (!page.hasMore) return page.jobs.length > 0 || page.removedJobIds.length > 0;
  }
}
