export const TIMELINE_ID = 'timeline';
export const UNASSIGNED_LIST_ID = 'unassigned';

/**
 * Hit-tests the board. Unlike comparing rectangles, this respects scroll clipping and the sticky name column.
 *
 * @returns {{assigneeId: string | null, instant?: number} | null} `instant` is set over a worker's track.
 */
export function findDropTarget({ x, y }, dayBounds) {
  const element = document.elementFromPoint(x, y);
  const assigneeId = element?.closest('[data-assignee-id]')?.dataset.assigneeId;
  if (assigneeId === undefined) return null;

  const track = element.closest('[data-track]');
  if (!track) return { assigneeId: assigneeId || null };
  const { left, width } = track.getBoundingClientRect();
  return { assigneeId, instant: dayBounds.start + ((x - left) / width) * (dayBounds.end - dayBounds.start) };
}
