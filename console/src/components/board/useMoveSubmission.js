import { useState } from 'react';

import { getErrorMessage } from '@console/api/errors';
import { showToast } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { useUpdateJob } from '@console/hooks/useJobMutations';
import { isInProgress } from '@console/schedule/daySchedule';
import { createMove, getMoveChanges } from '@console/schedule/jobMove';

/** Sends moves, with Undo. Taking a started job from its worker loses its status, so that waits for confirmation. */
export function useMoveSubmission(jobsById) {
  const { formatShortDate, formatTime } = useFormatters();
  const { mutateAsync: updateJob } = useUpdateJob();
  const [unconfirmedMove, setUnconfirmedMove] = useState(null);

  const doesResetStatus = (move) =>
    isInProgress(jobsById[move.job.id] ?? move.job) && 'assigneeId' in getMoveChanges(move);

  function describeResult({ customerName, assigneeName, scheduledStart }) {
    if (assigneeName === null) return `${customerName} is unassigned.`;
    return `${customerName} is with ${assigneeName} on ${formatShortDate(scheduledStart)} at ${formatTime(scheduledStart)}.`;
  }

  async function sendMove(move, isUndoable) {
    try {
      const job = await updateJob({ jobId: move.job.id, changes: getMoveChanges(move) });
      const undoAction = { label: 'Undo', onSelect: () => sendMove({ ...createMove(move.job), job }, false) };
      showToast(describeResult(job), { action: isUndoable ? undoAction : undefined });
    } catch (error) {
      showToast(`${move.job.customerName} wasn’t moved. ${getErrorMessage(error)}`, { isError: true });
    }
  }

  return {
    unconfirmedMove,
    submitMove(move) {
      if (Object.keys(getMoveChanges(move)).length === 0) return;
      if (doesResetStatus(move)) setUnconfirmedMove(move);
      else sendMove(move, true);
    },
    confirmMove() {
      sendMove(unconfirmedMove, false);
      setUnconfirmedMove(null);
    },
    discardMove: () => setUnconfirmedMove(null),
  };
}
