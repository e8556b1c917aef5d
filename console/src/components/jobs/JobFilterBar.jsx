import { Search } from 'lucide-react';

import { JOB_STATUSES, STATUS_LABELS } from '@/domain/jobStatus';
import { LIMITS } from '@/domain/limits';
import { Select, TextInput } from '@console/components/ui';
import { useWorkers } from '@console/hooks/useWorkers';

import { ACTIVE_STATUS_FILTER, UNASSIGNED_FILTER } from './jobFilters';

const STATUS_OPTIONS = [
  { value: '', label: 'Any status' },
  { value: ACTIVE_STATUS_FILTER, label: 'Not yet closed' },
  ...JOB_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
];

function listWorkerOptions(accounts = []) {
  const workers = accounts.filter(({ role }) => role === 'worker');
  return [
    { value: '', label: 'Anyone' },
    { value: UNASSIGNED_FILTER, label: 'Unassigned' },
    ...workers.map(({ id, displayName, isActive }) => ({
      value: id,
      label: isActive ? displayName : `${displayName} (deactivated)`,
    })),
  ];
}

export function JobFilterBar({ filters, onChange }) {
  const workersQuery = useWorkers();
  const getFilterProps = (name) => ({ value: filters[name], onValueChange: (value) => onChange({ [name]: value }) });

  return (
    <div
      role="search"
      aria-label="Job filters"
      className="grid grid-cols-2 gap-3 p-5 pb-3 md:grid-cols-4 lg:grid-cols-6"
    >
      <TextInput
        label="Search"
        type="search"
        icon={Search}
        placeholder="Customer, address, phone or number"
        maxLength={LIMITS.shortTextLength}
        className="col-span-full lg:col-span-2"
        {...getFilterProps('q')}
      />
      <Select label="Status" options={STATUS_OPTIONS} {...getFilterProps('status')} />
      <Select label="Worker" options={listWorkerOptions(workersQuery.data)} {...getFilterProps('worker')} />
      <TextInput label="From" type="date" max={filters.to} {...getFilterProps('from')} />
      <TextInput label="To" type="date" min={filters.from} {...getFilterProps('to')} />
    </div>
  );
}
