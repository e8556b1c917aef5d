/** Counts Unicode code points, as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

export function isBlank(text) {
  return (text ?? '').trim() === '';
}

/** Returns the trimmed text, or null if it is blank. */
export function trimToNull(text) {
  return isBlank(text) ? null : text.trim();
}

/** Returns the message for a text longer than maxLength code points, or null. */
export function getLengthError(text, maxLength) {
  const excessCount = countCodePoints(text ?? '') - maxLength;
  if (excessCount <= 0) return null;
  return `Use at most ${maxLength.toLocaleString('en-US')} characters (${excessCount.toLocaleString('en-US')} too many).`;
}

/** Copies a JSON value without U+0000 in its strings. Pasted text can hold it, and PostgreSQL cannot. */
export function removeNulCharacters(jsonValue) {
  const replaceValue = (key, value) => (typeof value === 'string' ? value.split('\u0000').join('') : value);
  return JSON.parse(JSON.stringify(jsonValue, replaceValue));
}

/** Removes case, accents and apostrophes, so that "obrien" finds "O’Brien". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Returns a function that tests whether a text contains every word of `query`. */
export function createSearchPredicate(query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
