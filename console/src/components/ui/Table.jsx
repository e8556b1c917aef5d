import { joinClasses } from '@console/utils/joinClasses';

const getCellClasses = ({ align, className }) =>
  joinClasses('px-3 first:pl-5 last:pr-5', align === 'right' ? 'text-right' : 'text-left', className);

/**
 * @param {object} props
 * @param {string} props.label Accessible name.
 * @param {{header: string, render: (row: object) => React.ReactNode, align?: 'right', isHeaderHidden?: boolean,
 *   className?: string}[]} props.columns
 */
export function Table({ label, columns, rows, getRowKey = (row) => row.id }) {
  return (
    // A region that scrolls must be reachable by keyboard.
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto -outline-offset-2">
      <table aria-label={label} className="w-full">
        <thead>
          <tr>
            {columns.map((column) => (
              <th
                key={column.header}
                scope="col"
                className={joinClasses('section-label whitespace-nowrap py-3', getCellClasses(column))}
              >
                <span className={column.isHeaderHidden ? 'sr-only' : undefined}>{column.header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)} className="relative border-t border-divider hover:bg-background/60">
              {columns.map((column) => (
                <td key={column.header} className={joinClasses('py-3', getCellClasses(column))}>
                  {column.render(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
