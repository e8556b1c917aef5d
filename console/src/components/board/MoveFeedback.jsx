import { DragOverlay } from '@dnd-kit/core';

import { useFormatters } from '@console/hooks/useFormatters';
import { findOverlappingJobs } from '@console/schedule/daySchedule';
import { previewMove } from '@console/schedule/jobMove';

import { MOVE_INSTRUCTIONS_ID } from './JobHandle';

const KEY_INSTRUCTIONS = '↑ ↓ worker · ← → time · Space to drop · Esc to cancel';
const LABEL_WIDTH_PX = 328;

// The label follows the pointer at a distance, so that it never hides the outline of the target.
function followPointer({ activatorEvent, draggingNodeRect, transform }) {
  if (!activatorEvent || !draggingNodeRect) return transform;
  const { clientX, clientY } = activatorEvent.touches?.[0] ?? activatorEvent;
  return {
    ...transform,
    x: Math.min(transform.x + clientX + 12, window.innerWidth - LABEL_WIDTH_PX) - draggingNodeRect.left,
    y: transform.y + clientY - draggingNodeRect.top + 28,
  };
}

/** Says where the job being moved would land: beside the pointer, in a bar for the keyboard, and to screen readers. */
export function MoveFeedback({ move, rows }) {
  const formatters = useFormatters();
  const description = move && describeMove(move, rows, formatters);
  const label = move && (
    <div aria-hidden className="w-max max-w-80 rounded-input bg-primary px-3.5 py-2 text-on-primary shadow-xl">
      <p className="truncate font-semibold">{move.job.customerName}</p>
      <p className="text-[13px]">{description}</p>
      {move.isKeyboard && <p className="mt-1 text-xs opacity-80">{KEY_INSTRUCTIONS}</p>}
    </div>
  );

  return (
    <>
      <p id={MOVE_INSTRUCTIONS_ID} hidden>
        Press Enter for the menu. To move the job, press Space, choose the worker and time with the arrow keys, and
        press Space again. Escape cancels.
      </p>
      <p role="status" aria-label="Move" className="sr-only">
        {description}
      </p>
      <DragOverlay dropAnimation={null} modifiers={[followPointer]} className="pointer-events-none">
        {label}
      </DragOverlay>
      {move?.isKeyboard && <div className="fixed bottom-20 left-1/2 z-40 -translate-x-1/2">{label}</div>}
    </>
  );
}

function describeMove(move, rows, { formatShortDate, formatTimeWindow }) {
  const row = rows.find(({ worker }) => worker.id === move.assigneeId);
  const movedJob = previewMove(move);
  const overlaps = findOverlappingJobs(movedJob, row?.jobs ?? []).map((job) => `overlaps ${job.customerName}`);
  const assigneeName = row?.worker.displayName ?? 'Unassigned';
  return [assigneeName, formatShortDate(move.start), formatTimeWindow(movedJob), ...overlaps].join(', ');
}
