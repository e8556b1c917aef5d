import { formatCount } from '@/utils/wording';
import { Banner, Button, Card, ErrorBanner, ErrorState, SkeletonRows } from '@console/components/ui';
import { useOrganization } from '@console/hooks/useOrganization';

import { ColumnSummary } from './ColumnSummary';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportErrorTable, ImportPreviewTable } from './ImportTables';

function ImportVerdict({ result: { errorCount, newCount, duplicateCount } }) {
  const { timeZone } = useOrganization();

  if (errorCount > 0) {
    return (
      <Banner tone="danger">
        <strong>{formatCount(errorCount, 'problem')} to fix.</strong> Nothing has been imported. Correct the file, then
        choose it again.
      </Banner>
    );
  }
  if (newCount === 0)
    return <Banner tone="info">Every job in this file is already here. There is nothing to import.</Banner>;
  return (
    <Banner tone="success">
      <strong>{formatCount(newCount, 'new job')} ready to import.</strong>{' '}
      {duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} will be skipped. `}
      Times are in the {timeZone.replaceAll('_', ' ')} time zone.
    </Banner>
  );
}

/** Shows the state of the chosen file before it is imported. */
export function ImportReview({ jobImport }) {
  const { result, previewError, dateOrder, chooseDateOrder } = jobImport;

  if (!result) {
    return (
      <Card isFlush>
        {previewError ? (
          <ErrorState title="The file couldn’t be checked" error={previewError} onRetry={jobImport.retryPreview} />
        ) : (
          <SkeletonRows />
        )}
      </Card>
    );
  }
  if (result.ambiguousDate) return <DateOrderQuestion cell={result.ambiguousDate} onAnswer={chooseDateOrder} />;

  const changeOrderButton = (
    <Button variant="surface" size="sm" disabled={jobImport.isImporting} onClick={() => chooseDateOrder(undefined)}>
      Change
    </Button>
  );
  return (
    <>
      <ErrorBanner error={jobImport.importError} />
      <ImportVerdict result={result} />
      {dateOrder && (
        <Banner tone="info" action={changeOrderButton}>
          Dates are read with the {dateOrder === 'day_first' ? 'day' : 'month'} first.
        </Banner>
      )}
      <ImportErrorTable result={result} />
      <ColumnSummary columns={result.columns} />
      <ImportPreviewTable result={result} />
    </>
  );
}
