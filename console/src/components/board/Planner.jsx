import { DndContext } from '@dnd-kit/core';
import { useState } from 'react';

import { RETURN_ACTION, StatusDialog } from '@console/components/job/StatusMenu';
import { EditJobDialog } from '@console/components/jobForm/EditJobDialog';
import { NewJobDialog } from '@console/components/jobForm/NewJobDialog';
import { ConfirmDialog } from '@console/components/ui';
import { useDayBounds } from '@console/hooks/useDaySchedule';
import { snapToStep } from '@console/schedule/jobMove';

import { ActivityFeed } from './ActivityFeed';
import { createKeyboardMoveHandlers } from './createKeyboardMoveHandlers';
import { findDropTarget } from './dropTargets';
import { JobMenu } from './JobMenu';
import { MoveFeedback } from './MoveFeedback';
import { ScheduleCard } from './ScheduleCard';
import { UnassignedList } from './UnassignedList';
import { useMoveSubmission } from './useMoveSubmission';
import { usePointerMove } from './usePointerMove';

const EMPTY_SCHEDULE = { jobsById: {}, rows: [] };

/**
 * Lays out the board, with `children` below the timeline, and handles every way to move a job. Events are delegated
 * to this component, so rows take no callbacks and render only when their own data changes.
 */
export function Planner({ day, query, children }) {
  const schedule = query.data ?? EMPTY_SCHEDULE;
  const { jobsById } = schedule;
  const dayBounds = useDayBounds(day);
  const [move, setMove] = useState(null);
  const [menu, setMenu] = useState(null);
  const [editedJob, setEditedJob] = useState(null);
  const [returnedJob, setReturnedJob] = useState(null);
  const [newJobDefaults, setNewJobDefaults] = useState(null);
  const submission = useMoveSubmission(jobsById);

  function submitMove(finalMove) {
    setMove(null);
    submission.submitMove(finalMove);
  }
  const dragProps = usePointerMove({ jobsById, dayBounds, setMove, submitMove });
  const keyboardHandlers = createKeyboardMoveHandlers({ schedule, dayBounds, move, setMove, submitMove });

  function toggleMenu({ target }) {
    const anchor = target.closest('[data-job-id]');
    if (anchor) setMenu(anchor === menu?.anchor ? null : { anchor, jobId: anchor.dataset.jobId });
  }

  function openNewJobForm({ target, clientX: x, clientY: y }) {
    const slot = target.matches('[data-track]') && findDropTarget({ x, y }, dayBounds);
    if (slot) setNewJobDefaults({ assigneeId: slot.assigneeId, scheduledStart: snapToStep(slot.instant, dayBounds) });
  }

  const menuJob = jobsById[menu?.jobId];
  return (
    <DndContext {...dragProps}>
      <div
        data-fills-viewport
        onClick={toggleMenu}
        onDoubleClick={openNewJobForm}
        {...keyboardHandlers}
        className="flex min-h-0 flex-1 gap-3.5 p-3.5 max-lg:flex-col"
      >
        <div className="flex shrink-0 flex-col gap-3 lg:w-72">
          {query.data && <UnassignedList schedule={schedule} day={day} move={move} />}
          <ActivityFeed />
        </div>
        <div className="flex min-w-0 flex-col gap-3.5 max-lg:order-first lg:flex-1">
          <ScheduleCard query={query} dayBounds={dayBounds} move={move} />
          {children}
        </div>
      </div>
      <MoveFeedback move={move} rows={schedule.rows} />
      {menuJob && (
        <JobMenu
          key={menuJob.id}
          job={menuJob}
          anchor={menu.anchor}
          onMove={submitMove}
          onEditSchedule={() => setEditedJob(menuJob)}
          onReturn={() => setReturnedJob(menuJob)}
          onClose={() => setMenu(null)}
        />
      )}
      {editedJob && <EditJobDialog job={editedJob} isScheduleOnly onClose={() => setEditedJob(null)} />}
      {returnedJob && <StatusDialog job={returnedJob} action={RETURN_ACTION} onClose={() => setReturnedJob(null)} />}
      {newJobDefaults && <NewJobDialog defaults={newJobDefaults} onClose={() => setNewJobDefaults(null)} />}
      {submission.unconfirmedMove && <ReassignDialog {...submission} />}
    </DndContext>
  );
}

function ReassignDialog({ unconfirmedMove: { job, assigneeId }, confirmMove, discardMove }) {
  return (
    <ConfirmDialog
      title={`Take this job from ${job.assigneeName}?`}
      confirmLabel={assigneeId === null ? 'Unassign' : 'Reassign'}
      onConfirm={confirmMove}
      onClose={discardMove}
    >
      {job.assigneeName} has started {job.customerName}. It leaves their phone and returns to Assigned. What they
      recorded is kept.
    </ConfirmDialog>
  );
}
