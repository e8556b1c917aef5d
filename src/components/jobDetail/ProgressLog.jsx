import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { STATUS_ICONS } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/utils/wording';

const COLLAPSED_REPORT_COUNT = 6;

function getReportIcon({ isApplied, statusFrom, statusTo }) {
  if (!isApplied) return TriangleAlert;
  if (statusFrom === 'paused' && statusTo === 'on_site') return Play;
  return STATUS_ICONS[statusTo] ?? NotebookPen;
}

function ReportRow({ report, details, isLast }) {
  const { isApplied } = report;
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${isApplied ? 'bg-secondary' : 'bg-warning-surface'}`}
        >
          <Icon icon={getReportIcon(report)} color={isApplied ? 'primary' : 'warning'} size={17} />
        </View>
        {!isLast && <View className="w-0.5 grow bg-divider" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <Text weight="medium" color={isApplied ? 'primary' : 'muted'}>
          {report.note}
        </Text>
        <Text variant="supporting" color={isApplied ? 'muted' : 'warning'}>
          {details}
        </Text>
      </View>
    </View>
  );
}

/** Lists `reports` from the newest. */
export function ProgressLog({ reports }) {
  const now = useNow();
  const { worker } = useSession();
  const { formatRecentTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = reports.slice(isExpanded ? 0 : -COLLAPSED_REPORT_COUNT).reverse();
  const hiddenCount = reports.length - visibleReports.length;

  const describeReport = (report) =>
    joinDetails(
      formatRecentTime(report.createdAt, now),
      report.authorId !== worker.id && report.authorName,
      report.isPending && 'waiting to sync',
      !report.isApplied && 'not applied',
    );

  return (
    <View>
      <SectionLabel>Progress</SectionLabel>
      <Card className="gap-4">
        {reports.length === 0 ? (
          <Text color="muted">No progress reported yet.</Text>
        ) : (
          <View role="list">
            {visibleReports.map((report) => (
              <ReportRow
                key={report.id}
                report={report}
                details={describeReport(report)}
                isLast={report === visibleReports.at(-1)}
              />
            ))}
          </View>
        )}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${hiddenCount} earlier`}
            variant="secondary"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </View>
  );
}
