import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';

import { JobForm } from '@/components/jobForm/JobForm';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { createBlankFormValues } from '@/domain/jobForm';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useJobActions } from '@/hooks/useJobActions';
import { useNow } from '@/hooks/useNow';
import { showSuccessToast } from '@/utils/toast';

/** The default start follows the clock only until the worker begins to fill in the form. */
function useNewJobDraft() {
  const now = useNow();
  const [blankAt, setBlankAt] = useState(now);
  const initialValues = createBlankFormValues(blankAt);
  const draft = useFormDraft({ key: 'newJob', initialValues });
  if (!draft.isDirty && blankAt !== now) setBlankAt(now);
  return { draft, initialValues };
}

export function NewJobScreen({ navigation }) {
  const { createJob } = useJobActions();
  const { draft, initialValues } = useNewJobDraft();
  // A new key remounts the form, which resets its errors and its scroll position.
  const [formKey, setFormKey] = useState(0);
  const [isClearSheetVisible, setIsClearSheetVisible] = useState(false);

  function clearForm() {
    draft.reset();
    setFormKey(formKey + 1);
    setIsClearSheetVisible(false);
  }

  async function saveJob(details) {
    await createJob(details);
    clearForm();
    showSuccessToast('Job added to your list');
    navigation.navigate('Jobs');
  }

  const clearButton = (
    <IconButton icon={Eraser} label="Clear form" variant="header" onPress={() => setIsClearSheetVisible(true)} />
  );

  return (
    <>
      <JobForm
        key={formKey}
        header={<TabHeader title="New job" accessory={draft.isDirty && clearButton} />}
        draft={draft}
        initialValues={initialValues}
        onSave={saveJob}
      />
      <ConfirmSheet
        isVisible={isClearSheetVisible}
        title="Clear this form?"
        message="This job hasn’t been saved."
        confirmLabel="Clear"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={clearForm}
        onClose={() => setIsClearSheetVisible(false)}
      />
    </>
  );
}
