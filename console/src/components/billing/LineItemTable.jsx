import { calculateLineTotals } from '@/domain/documents/totals';
import { formatDecimal } from '@/domain/numbers';
import { useFormatters } from '@console/hooks/useFormatters';

const NUMBER_HEADERS = ['Qty', 'Unit price', 'Tax', 'Amount'];

export function LineItemTable({ document: { lineItems, currency, subtotal, tax, total } }) {
  const { formatMoney, decimalSeparator } = useFormatters();
  const formatNumberCells = (lineItem) => [
    formatDecimal(lineItem.quantity, decimalSeparator),
    formatMoney(lineItem.unitPriceCents, currency),
    `${formatDecimal(lineItem.taxRatePct, decimalSeparator)}%`,
    formatMoney(calculateLineTotals(lineItem).amount, currency),
  ];

  return (
    <div className="tabular-nums">
      <table aria-label="Items" className="w-full">
        <thead>
          <tr className="section-label border-b border-primary">
            <th scope="col" className="w-full pb-2 text-left">
              Item
            </th>
            {NUMBER_HEADERS.map((header) => (
              <th key={header} scope="col" className="whitespace-nowrap pb-2 pl-3 text-right sm:pl-8">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {lineItems.map((lineItem) => (
            <tr key={lineItem.id} className="break-inside-avoid border-b border-divider align-top">
              <td className="whitespace-pre-line py-3">{lineItem.description}</td>
              {formatNumberCells(lineItem).map((text, index) => (
                <td key={NUMBER_HEADERS[index]} className="whitespace-nowrap py-3 pl-3 text-right sm:pl-8">
                  {text}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <dl className="ml-auto mt-4 grid w-fit min-w-56 break-inside-avoid grid-cols-[1fr_auto] gap-x-8 gap-y-1">
        <dt className="text-muted">Subtotal</dt>
        <dd className="text-right">{formatMoney(subtotal, currency)}</dd>
        <dt className="text-muted">Tax</dt>
        <dd className="text-right">{formatMoney(tax, currency)}</dd>
        <dt className="mt-1 text-xl font-bold">Total</dt>
        <dd className="mt-1 text-right text-xl font-bold">{formatMoney(total, currency)}</dd>
      </dl>
    </div>
  );
}
