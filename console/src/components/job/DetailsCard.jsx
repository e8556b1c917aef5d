import { Link } from 'react-router';

import { formatAddress } from '@/domain/address';
import { createCallUrl, createEmailUrl, getDialableNumber } from '@/domain/contactUrls';
import { calculateMinutesOnSite } from '@/domain/timeOnSite';
import { formatDuration } from '@/utils/dateFormats';
import { Card } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useClockValue } from '@console/hooks/useNow';
import { getDay } from '@console/utils/zonedTime';

import { DetailList } from './DetailList';

export function DetailsCard({ job }) {
  const { timeZone, formatDate, formatDateTime, formatTimeWindow } = useFormatters();
  const minutesOnSite = useClockValue((now) => calculateMinutesOnSite(job.reports, new Date(now)));
  const { contactPhone, contactEmail } = job;

  const scheduleLink = (
    <Link
      to={`/board?date=${getDay(job.scheduledStart, timeZone)}`}
      title="Show this day on the board"
      className="text-link"
    >
      {formatDate(job.scheduledStart)}, {formatTimeWindow(job)}
    </Link>
  );
  const renderLink = (href, text) => (
    <a href={href} className="text-link">
      {text}
    </a>
  );

  return (
    <Card title="Details">
      <DetailList
        details={[
          ['Scheduled', scheduleLink],
          ['Address', formatAddress(job)],
          contactPhone && [
            'Phone',
            getDialableNumber(contactPhone) ? renderLink(createCallUrl(job), contactPhone) : contactPhone,
          ],
          contactEmail && ['Email', renderLink(createEmailUrl(job), contactEmail)],
          job.description && ['Description', job.description],
          minutesOnSite !== null && ['Time on site', formatDuration(minutesOnSite)],
          job.completedAt && ['Completed', formatDateTime(job.completedAt)],
        ]}
      />
    </Card>
  );
}
