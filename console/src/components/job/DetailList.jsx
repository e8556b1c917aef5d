import { Fragment } from 'react';

/** @param {{details: ([label: string, content: React.ReactNode] | false | null)[]}} props Falsy rows are skipped. */
export function DetailList({ details }) {
  return (
    <dl className="grid grid-cols-[minmax(0,1fr)_minmax(0,2.5fr)] gap-x-4 gap-y-2.5">
      {details.filter(Boolean).map(([label, content], index) => (
        <Fragment key={index}>
          <dt className="break-words text-muted">{label}</dt>
          <dd className="whitespace-pre-line break-words">{content}</dd>
        </Fragment>
      ))}
    </dl>
  );
}
