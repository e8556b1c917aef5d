import { joinClasses } from '@console/utils/joinClasses';

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Decorative initials; the name itself belongs beside it. */
export function Avatar({ name, className = 'bg-secondary text-primary' }) {
  return (
    <span
      aria-hidden
      className={joinClasses(
        'inline-flex size-9 shrink-0 items-center justify-center rounded-full text-xs font-bold',
        className,
      )}
    >
      {getInitials(name)}
    </span>
  );
}
