import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useDraftValues } from './useDraftValues';

/** Extends useDraftValues to ask before the screen is left with changes. Pass the result to FormScreen as `draft`. */
export function useFormDraft(options) {
  const navigation = useNavigation();
  const draft = useDraftValues(options);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(draft.isDirty, ({ data }) => {
    if (draft.isFinished()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function discardAndLeave() {
    await draft.finish();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    ...draft,
    discardPrompt: {
      isVisible: blockedAction !== null,
      onConfirm: discardAndLeave,
      onClose: () => setBlockedAction(null),
    },
  };
}
