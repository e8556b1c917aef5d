import { listJobAlerts } from '@/domain/location/jobAlerts';
import { createDateFormatters } from '@/utils/dateFormats';

/** Raises a local notification for each job that a pull added, moved or cancelled. */
export async function notifyOfJobChanges({ notifications, locale }, { changes, isFirstDownload }) {
  if (isFirstDownload) return;
  const { formatDayAndTime } = createDateFormatters(locale.getLocale());
  for (const alert of listJobAlerts(changes, formatDayAndTime)) await notifications.show(alert);
}
