import { MouseSensor, TouchSensor, useSensor, useSensors } from '@dnd-kit/core';
import { useRef } from 'react';

import { createMove, getPointerMove } from '@console/schedule/jobMove';

import { findDropTarget, TIMELINE_ID, UNASSIGNED_LIST_ID } from './dropTargets';

const MOUSE_OPTIONS = { activationConstraint: { distance: 5 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 250, tolerance: 8 } };
const AUTO_SCROLL_OPTIONS = { threshold: { x: 0.06, y: 0.1 }, layoutShiftCompensation: false };

// Board announces each move itself, in the same words for the pointer and the keyboard.
const announceNothing = () => undefined;
const ACCESSIBILITY_OPTIONS = {
  announcements: {
    onDragStart: announceNothing,
    onDragOver: announceNothing,
    onDragEnd: announceNothing,
    onDragCancel: announceNothing,
  },
};

/** Returns the props of the DndContext that turns a drag into a JobMove. */
export function usePointerMove({ jobsById, dayBounds, setMove, submitMove }) {
  const sensors = useSensors(useSensor(MouseSensor, MOUSE_OPTIONS), useSensor(TouchSensor, TOUCH_OPTIONS));
  const grabRef = useRef(null);

  function detectCollisions({ pointerCoordinates }) {
    const target = pointerCoordinates && findDropTarget(pointerCoordinates, dayBounds);
    return target ? [{ id: target.assigneeId === null ? UNASSIGNED_LIST_ID : TIMELINE_ID, data: { target } }] : [];
  }

  function startDrag({ active, activatorEvent }) {
    const move = createMove(jobsById[active.id]);
    const { clientX: x, clientY: y } = activatorEvent.touches?.[0] ?? activatorEvent;
    const grabbedInstant = findDropTarget({ x, y }, dayBounds)?.instant ?? move.start;
    grabRef.current = { job: move.job, offsetMs: grabbedInstant - move.start };
    setMove(move);
  }

  function getMove({ collisions }) {
    const { job, offsetMs } = grabRef.current;
    const target = collisions?.[0]?.data.target;
    return target ? getPointerMove(job, target, offsetMs, dayBounds) : createMove(job);
  }

  function updateDrag(event) {
    const move = getMove(event);
    setMove((current) => (current?.assigneeId === move.assigneeId && current.start === move.start ? current : move));
  }

  return {
    sensors,
    autoScroll: AUTO_SCROLL_OPTIONS,
    accessibility: ACCESSIBILITY_OPTIONS,
    collisionDetection: detectCollisions,
    onDragStart: startDrag,
    onDragMove: updateDrag,
    onDragEnd: (event) => submitMove(getMove(event)),
    onDragCancel: () => setMove(null),
  };
}
