import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '@/contexts/SessionContext';
import { logger } from '@/utils/logger';

const logDraftError = (error) => logger.error('Draft storage failed:', error.message);

function omitUnchanged(values, initialValues) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/** Keeps the worker's changes in state and in the draft store. `changes` is null until the stored draft is read. */
function useStoredChanges(key, jobId, isFinishedRef) {
  const { drafts } = useAccount();
  const [changes, setChanges] = useState(null);

  useEffect(() => {
    drafts
      .get(key)
      .catch(logDraftError)
      .then((storedChanges) => setChanges((current) => ({ ...storedChanges, ...current })));
  }, [drafts, key]);

  useEffect(() => {
    if (changes === null || isFinishedRef.current) return;
    const write = Object.keys(changes).length > 0 ? drafts.save(key, changes, jobId) : drafts.delete(key);
    write.catch(logDraftError);
  }, [drafts, key, jobId, changes, isFinishedRef]);

  return { changes, setChanges, deleteDraft: () => drafts.delete(key).catch(logDraftError) };
}

/**
 * Holds a form's values, restores them after the process was killed, and asks before they are discarded. Pass the
 * result to FormScreen as `draft`. Only changed values are stored, so an untouched one follows `initialValues`.
 *
 * @param {{ key: string, jobId?: string, initialValues: object }} options `key` is constant while the form is
 *   mounted, and values must be JSON.
 */
export function useFormDraft({ key, jobId, initialValues }) {
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);
  const { changes, setChanges, deleteDraft } = useStoredChanges(key, jobId, isFinishedRef);
  const [blockedAction, setBlockedAction] = useState(null);
  const changedValues = omitUnchanged(changes ?? {}, initialValues);
  const isDirty = Object.keys(changedValues).length > 0;

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishedRef.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  /** Merges `update`, which is an object or a function of the current values, into the values. */
  function setValues(update) {
    setChanges((current) => {
      const partialValues = typeof update === 'function' ? update({ ...initialValues, ...current }) : update;
      return omitUnchanged({ ...current, ...partialValues }, initialValues);
    });
  }

  /** Deletes the draft and lets the screen close without a question. Call it after saving. */
  function finish() {
    isFinishedRef.current = true;
    return deleteDraft();
  }

  async function discardAndLeave() {
    await finish();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    values: { ...initialValues, ...changes },
    changedValues,
    isLoaded: changes !== null,
    isDirty,
    setValues,
    setValue: (name, value) => setValues({ [name]: value }),
    finish,
    /** Returns to `initialValues`, for a form that stays open. */
    reset: () => setChanges({}),
    discardPrompt: {
      isVisible: blockedAction !== null,
      onConfirm: discardAndLeave,
      onClose: () => setBlockedAction(null),
    },
  };
}
