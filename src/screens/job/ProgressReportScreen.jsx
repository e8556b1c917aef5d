import { useState } from 'react';
import { View } from 'react-native';

import { JobGuard } from '@/components/job/JobGuard';
import { StatusChangeFields } from '@/components/progressReport/StatusChangeFields';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { FormScreen } from '@/components/ui/FormScreen';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { composeReportDetail, findReportTransition, getNoteLimit, getReportError } from '@/domain/progressReport';
import { countCodePoints } from '@/domain/text';
import { useChangeStatus } from '@/hooks/useChangeStatus';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useJobActions } from '@/hooks/useJobActions';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showSuccessToast } from '@/utils/toast';

const TITLE = 'Progress report';
const COUNTER_THRESHOLD = 800;

function useReportForm(job, initialStatusTo) {
  const goBack = useGoBack();
  const changeStatus = useChangeStatus();
  const { addNote } = useJobActions();
  const initialValues = { note: '', statusTo: initialStatusTo, reason: null };
  const draft = useFormDraft({ key: `report:${job.id}`, jobId: job.id, initialValues });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState(null);

  // A chosen status change is dropped when the job's status no longer allows it.
  const offeredTransition = findReportTransition(job.status);
  const { note, reason, statusTo } = draft.values;
  const report = { note, reason, transition: offeredTransition?.statusTo === statusTo ? offeredTransition : null };
  const validationError = getReportError(report);

  async function saveReport() {
    setHasSubmitted(Boolean(validationError));
    if (validationError) return;
    const detail = composeReportDetail(report);
    try {
      await (report.transition ? changeStatus(job.id, statusTo, detail) : addNote(job.id, detail));
    } catch (error) {
      setSaveError(getSaveErrorMessage(error));
      return;
    }
    await draft.finish();
    showSuccessToast(report.transition?.statusTo === 'paused' ? 'Job paused' : 'Report saved');
    goBack();
  }

  return { draft, report, offeredTransition, noteError: hasSubmitted ? validationError : null, saveError, saveReport };
}

function ReportForm({ job, initialStatusTo }) {
  const { draft, report, offeredTransition, noteError, saveError, saveReport } = useReportForm(job, initialStatusTo);
  const statusTo = report.transition?.statusTo ?? null;
  const noteLength = countCodePoints(report.note.trim());
  const footer = (
    <>
      <ErrorLine message={saveError} />
      <Button
        label={report.transition ? `Save and ${report.transition.label.toLowerCase()}` : 'Save report'}
        onPress={saveReport}
      />
    </>
  );

  return (
    <FormScreen title={TITLE} draft={draft} footer={footer}>
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" numberOfLines={2} className="flex-1">
          {job.customerName}
        </Text>
        <StatusPill status={job.status} />
      </View>
      {offeredTransition && (
        <StatusChangeFields
          transition={offeredTransition}
          statusTo={statusTo}
          reason={report.reason}
          onChange={draft.setValues}
        />
      )}
      <TextField
        multiline
        autoFocus={!offeredTransition}
        label="Note"
        isRequired={statusTo !== 'paused'}
        placeholder={statusTo === 'paused' ? 'Add detail, or write your own reason' : 'What should the office know?'}
        counter={noteLength >= COUNTER_THRESHOLD && `${noteLength} / ${getNoteLimit(report)}`}
        value={report.note}
        error={noteError}
        onChangeText={(note) => draft.setValue('note', note)}
      />
    </FormScreen>
  );
}

/** The route's `statusTo` preselects that status change. */
export function ProgressReportScreen({ route }) {
  const { jobId, statusTo = null } = route.params;
  return (
    <JobGuard jobId={jobId} title={TITLE}>
      {(job) => <ReportForm job={job} initialStatusTo={statusTo} />}
    </JobGuard>
  );
}
