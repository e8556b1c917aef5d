/** Returns "1 change" or "3 changes". */
export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
