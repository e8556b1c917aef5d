/** Returns "1 change" or "3 changes". */
export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
