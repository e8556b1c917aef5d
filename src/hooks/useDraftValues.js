import { useEffect, useRef, useState } from 'react';

import { useAccount } from '@/contexts/SessionContext';
import { logger } from '@/utils/logger';

import { useJobRetention } from './useRetainedJob';

const logDraftError = (error) => logger.error('Draft storage failed:', error.message);

function omitUnchanged(values, initialValues) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/**
 * Holds a form's values, and restores them after the process was killed. Only changed values are stored, so an
 * untouched one follows `initialValues`. While there are any, the form stays mounted if its job is closed or removed.
 *
 * @param {{ key: string, jobId?: string, initialValues: object }} options `key` is constant while the form is
 *   mounted, and values must be JSON.
 */
export function useDraftValues({ key, jobId, initialValues }) {
  const { drafts } = useAccount();
  const isFinishedRef = useRef(false);
  // Null until the stored draft is read.
  const [changes, setChanges] = useState(null);
  const changedValues = omitUnchanged(changes ?? {}, initialValues);
  const isDirty = Object.keys(changedValues).length > 0;
  const warning = useJobRetention(isDirty);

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
  }, [drafts, key, jobId, changes]);

  /** Merges `update`, which is an object or a function of the current values, into the values. */
  function setValues(update) {
    setChanges((current) => {
      const partialValues = typeof update === 'function' ? update({ ...initialValues, ...current }) : update;
      return omitUnchanged({ ...current, ...partialValues }, initialValues);
    });
  }

  /** Deletes the draft and stores no later change. Call it after saving. */
  function finish() {
    isFinishedRef.current = true;
    return drafts.delete(key).catch(logDraftError);
  }

  return {
    values: { ...initialValues, ...changes },
    changedValues,
    isLoaded: changes !== null,
    isDirty,
    warning,
    setValues,
    setValue: (name, value) => setValues({ [name]: value }),
    finish,
    isFinished: () => isFinishedRef.current,
    /** Returns to `initialValues`, for a form that stays open. */
    reset: () => setChanges({}),
  };
}
