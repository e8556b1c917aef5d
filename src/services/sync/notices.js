import { describeNotice } from '@/domain/outbox/wording';

import { selectJobs } from '../database/jobRows';
import { deleteNotices, selectNotices } from '../database/noticeRows';
import { getOrganizationData } from '../database/syncState';

export function createNotices({ store, actions }) {
  const dismiss = (noticeId) => store.write((connection) => deleteNotices(connection, [noticeId]));

  /**
   * Lists a job's notices, newest first. Without `jobId`, lists those of the jobs that are closed or have left the
   * phone, with titles that name the job.
   */
  const list = (jobId) =>
    store.read(async (connection) => {
      const notices = (await selectNotices(connection)).filter((notice) => !jobId || notice.jobId === jobId);
      if (notices.length === 0) return [];
      const jobs = await selectJobs(connection, store.worker, new Set(notices.map((notice) => notice.jobId)));
      const { fieldDefinitions } = await getOrganizationData(connection);
      return notices
        .filter((notice) => jobId || !jobs.get(notice.jobId)?.isActive)
        .map((notice) => {
          const wording = describeNotice(notice, { job: jobs.get(notice.jobId) ?? null, fieldDefinitions });
          return { ...notice, ...wording, title: jobId ? wording.title : `${notice.jobLabel}: ${wording.title}` };
        });
    });

  /** Sends the field value of a notice with `canResend` again, as a new edit. */
  async function resend(noticeId) {
    const notice = (await store.read(selectNotices)).find(({ id }) => id === noticeId);
    if (!notice) return;
    const { fieldKey, value } = notice.details.entry.payload;
    await actions.setFieldValues(notice.jobId, { [fieldKey]: value });
    await dismiss(noticeId);
  }

  return { list, dismiss, resend };
}
