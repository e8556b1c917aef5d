import { isActiveStatus } from '@/domain/jobStatus';
import { createMove, getKeyboardMove } from '@console/schedule/jobMove';

/** Returns handlers for an ancestor of the job handles: Space picks a job up, arrow keys move it, Space drops it. */
export function createKeyboardMoveHandlers({ schedule, dayBounds, move, setMove, submitMove }) {
  const getJob = ({ target }) => schedule.jobsById[target.dataset.jobId];
  const isPickUpKey = (event) => event.key === ' ' && getJob(event) && isActiveStatus(getJob(event).status);

  function continueMove(event) {
    const workerIds = schedule.rows.filter(({ worker }) => worker.isActive).map(({ worker }) => worker.id);
    const nextMove = getKeyboardMove(move, event.key, [null, ...workerIds], dayBounds);
    if (nextMove) setMove(nextMove);
    else if (event.key === ' ' || event.key === 'Enter') submitMove(move);
    else if (event.key === 'Escape') setMove(null);
    else return;
    event.preventDefault();
  }

  return {
    onKeyDown(event) {
      if (move?.isKeyboard) return continueMove(event);
      if (move || !isPickUpKey(event)) return;
      event.preventDefault();
      setMove({ ...createMove(getJob(event)), isKeyboard: true });
    },
    // Firefox clicks a button when Space is released, even if the key press was prevented.
    onKeyUp: (event) => isPickUpKey(event) && event.preventDefault(),
    onBlur: () => move?.isKeyboard && setMove(null),
  };
}
