import { Search } from 'lucide-react';

import { LIMITS } from '@/domain/limits';
import { Select, TextInput } from '@console/components/ui';

export const DOCUMENT_FILTER_NAMES = ['q', 'show'];

const VIEWS = [
  { value: '', label: 'Quotes and invoices' },
  { value: 'quotes', label: 'Quotes', params: { kind: 'quote' } },
  { value: 'invoices', label: 'Invoices', params: { kind: 'invoice' } },
  { value: 'unpaid', label: 'Unpaid invoices', params: { paymentState: 'unpaid' } },
  { value: 'paid', label: 'Paid invoices', params: { paymentState: 'paid' } },
  { value: 'void', label: 'Void invoices', params: { paymentState: 'void' } },
];

/** Converts the filters in the URL to the parameters of `listDocuments`. */
export function createDocumentListParams({ q, show }) {
  return { q: q.trim() || undefined, ...VIEWS.find(({ value }) => value === show)?.params };
}

export function DocumentFilterBar({ filters, onChange }) {
  return (
    <div
      role="search"
      aria-label="Document filters"
      className="grid gap-3 p-5 pb-3 sm:grid-cols-[minmax(0,24rem)_14rem]"
    >
      <TextInput
        label="Search"
        type="search"
        icon={Search}
        placeholder="Number or customer"
        maxLength={LIMITS.shortTextLength}
        value={filters.q}
        onValueChange={(q) => onChange({ q })}
      />
      <Select label="Show" options={VIEWS} value={filters.show} onValueChange={(show) => onChange({ show })} />
    </div>
  );
}
