import { isCalendarDate } from '@/domain/fields';
import { isActiveStatus, JOB_STATUSES } from '@/domain/jobStatus';

export const JOB_FILTER_NAMES = ['q', 'status', 'worker', 'from', 'to'];
export const ACTIVE_STATUS_FILTER = 'active';
export const UNASSIGNED_FILTER = 'unassigned';

const toDayParam = (day) => (isCalendarDate(day) ? day : undefined);

/** Converts the filters in the URL to the parameters of `listJobs` and `exportJobs`. */
export function createJobListParams({ q, status, worker, from, to }) {
  const isSelected = status === ACTIVE_STATUS_FILTER ? isActiveStatus : (candidate) => candidate === status;
  return {
    q: q.trim() || undefined,
    status: JOB_STATUSES.filter(isSelected),
    ...(worker === UNASSIGNED_FILTER ? { isUnassigned: true } : { assigneeId: worker || undefined }),
    from: toDayParam(from),
    to: toDayParam(to),
  };
}
