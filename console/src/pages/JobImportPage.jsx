import { CircleCheck, Upload } from 'lucide-react';

import { formatCount } from '@/utils/wording';
import { FileDropZone } from '@console/components/jobImport/FileDropZone';
import { FormatGuide } from '@console/components/jobImport/FormatGuide';
import { ImportReview } from '@console/components/jobImport/ImportReview';
import { useJobImport } from '@console/components/jobImport/useJobImport';
import { Button, Card, EmptyState, ErrorBanner, Page } from '@console/components/ui';

function FileChoice({ jobImport }) {
  return (
    <>
      <ErrorBanner error={jobImport.fileError} />
      <div className="grid gap-4 lg:grid-cols-[1fr_24rem]">
        <FileDropZone onChoose={jobImport.chooseFile} />
        <FormatGuide />
      </div>
    </>
  );
}

function ImportConfirmation({ jobImport: { result, resetImport } }) {
  const { newCount, duplicateCount } = result;
  const actions = (
    <div className="flex flex-wrap justify-center gap-2">
      <Button variant="secondary" onClick={resetImport}>
        Import another file
      </Button>
      <Button to="/jobs">View jobs</Button>
    </div>
  );

  return (
    <Card isFlush>
      <div role="status">
        <EmptyState icon={CircleCheck} title={`${formatCount(newCount, 'job')} imported`} action={actions}>
          Assigned jobs are on their way to the workers’ phones.
          {duplicateCount > 0 && ` ${formatCount(duplicateCount, 'duplicate')} skipped.`}
        </EmptyState>
      </div>
    </Card>
  );
}

export function JobImportPage() {
  const jobImport = useJobImport();
  const { file, result, isImporting } = jobImport;
  const canImport = result?.errorCount === 0 && result.newCount > 0;

  const actions = file && !result?.isImported && (
    <>
      <Button variant="surface" disabled={isImporting} onClick={jobImport.resetImport}>
        Choose another file
      </Button>
      {canImport && (
        <Button icon={Upload} isPending={isImporting} onClick={jobImport.importFile}>
          Import {formatCount(result.newCount, 'job')}
        </Button>
      )}
    </>
  );

  return (
    <Page
      title="Import jobs"
      subtitle={file?.name ?? 'From Excel, Google Sheets, Numbers or another scheduling system.'}
      backLink={{ to: '/jobs', label: 'Jobs' }}
      actions={actions}
    >
      {!file && <FileChoice jobImport={jobImport} />}
      {file &&
        (result?.isImported ? <ImportConfirmation jobImport={jobImport} /> : <ImportReview jobImport={jobImport} />)}
    </Page>
  );
}
