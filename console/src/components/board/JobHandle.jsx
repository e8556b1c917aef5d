import { useDraggable } from '@dnd-kit/core';
import { useLayoutEffect } from 'react';

import { isActiveStatus } from '@/domain/jobStatus';
import { joinClasses } from '@console/utils/joinClasses';

export const MOVE_INSTRUCTIONS_ID = 'move-instructions';

// A job that changes rows is unmounted and mounted again in one commit; this carries its focus across.
let unmountedFocusedJobId = null;

/** The button that stands for a job on the board. Board handles its clicks and keys, found by `data-job-id`. */
export function JobHandle({ job, isMoving, className, children, ...props }) {
  const isMovable = isActiveStatus(job.status);
  const { node, setNodeRef, listeners } = useDraggable({ id: job.id, disabled: !isMovable });

  useLayoutEffect(() => {
    const element = node.current;
    if (unmountedFocusedJobId === job.id) element.focus();
    return () => {
      if (document.activeElement !== element) return;
      unmountedFocusedJobId = job.id;
      queueMicrotask(() => (unmountedFocusedJobId = null));
    };
  }, [node, job.id]);

  return (
    <button
      ref={setNodeRef}
      type="button"
      data-job-id={job.id}
      aria-haspopup="menu"
      aria-describedby={isMovable ? MOVE_INSTRUCTIONS_ID : undefined}
      className={joinClasses(
        'touch-manipulation select-none text-left',
        isMovable && 'cursor-grab',
        isMoving && '!bg-transparent !text-muted ring-1 ring-inset ring-outline',
        className,
      )}
      {...listeners}
      {...props}
    >
      {children}
    </button>
  );
}
