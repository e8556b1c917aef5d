const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Sums the intervals in which the job had the status `on_site`. Pauses and rejected status changes do not count.
 *
 * @param {import('@/services/api/schema').components['schemas']['ProgressReport'][]} reports Oldest first.
 * @param {Date} now Ends the last interval if the worker is still on site.
 * @returns {number | null} Whole minutes, or null if the worker never arrived.
 */
export function calculateMinutesOnSite(reports, now) {
  const statusChanges = reports.filter((report) => report.statusTo && report.isApplied);
  const intervals = statusChanges.flatMap((report, index) => {
    if (report.statusTo !== 'on_site') return [];
    const end = statusChanges[index + 1]?.createdAt ?? now;
    return [Math.max(0, new Date(end) - new Date(report.createdAt))];
  });
  if (intervals.length === 0) return null;
  return Math.floor(intervals.reduce((sum, interval) => sum + interval) / MILLISECONDS_PER_MINUTE);
}
