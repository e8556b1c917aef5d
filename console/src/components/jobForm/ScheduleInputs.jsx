import { formatDuration } from '@/utils/dateFormats';
import { Banner, Select, TextInput } from '@console/components/ui';
import { useDaySchedule } from '@console/hooks/useDaySchedule';
import { useFormatters } from '@console/hooks/useFormatters';
import { useAssignableWorkers } from '@console/hooks/useWorkers';
import { findOverlappingJobs, isInProgress } from '@console/schedule/daySchedule';

/** The worker and time of a job. `job` is absent for a new one. */
export function ScheduleInputs({ form, job }) {
  const workers = useAssignableWorkers();
  const { timeZone } = useFormatters();
  const { assigneeId, scheduledStart, durationMin } = form.properties;
  const isInOtherTimeZone = timeZone !== Intl.DateTimeFormat().resolvedOptions().timeZone;
  const isReassigned = job && 'assigneeId' in form.editedProperties;

  return (
    <>
      <div className="grid grid-cols-2 gap-4 sm:grid-cols-[1.5fr_1.2fr_1fr_1fr]">
        <Select
          label="Worker"
          options={listWorkerOptions(workers.data ?? [], job)}
          hint={workers.isError ? 'The team didn’t load.' : undefined}
          {...form.getControlProps('assigneeId')}
        />
        <TextInput label="Date" type="date" max="9999-12-31" required {...form.getControlProps('day')} />
        <TextInput
          label="Start"
          type="time"
          required
          hint={isInOtherTimeZone ? 'Company time' : undefined}
          {...form.getControlProps('clockTime')}
          error={form.errors.scheduledStart}
        />
        <TextInput
          label="Minutes"
          type="number"
          min={0}
          step={15}
          required
          hint={Number.isInteger(durationMin) && durationMin > 60 ? formatDuration(durationMin) : undefined}
          {...form.getControlProps('durationMin')}
        />
      </div>
      {isReassigned && isInProgress(job) && (
        <Banner>{job.assigneeName} has started this job. Reassigning it returns it to Assigned.</Banner>
      )}
      {assigneeId && scheduledStart && (
        <OverlapWarning day={form.values.day} job={{ id: job?.id, assigneeId, scheduledStart, durationMin }} />
      )}
    </>
  );
}

function listWorkerOptions(workers, job) {
  const isAssigneeUnlisted = job?.assigneeId && !workers.some(({ id }) => id === job.assigneeId);
  return [
    { value: '', label: 'Unassigned' },
    ...(isAssigneeUnlisted ? [{ value: job.assigneeId, label: job.assigneeName }] : []),
    ...workers.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
}

function OverlapWarning({ day, job }) {
  const { formatTimeWindow } = useFormatters();
  const row = useDaySchedule(day).data?.rows.find(({ worker }) => worker.id === job.assigneeId);
  const overlappingJobs = findOverlappingJobs(job, row?.jobs ?? []);
  if (overlappingJobs.length === 0) return null;

  return (
    <Banner>
      {row.worker.displayName} is already booked:{' '}
      {overlappingJobs.map((other) => `${other.customerName}, ${formatTimeWindow(other)}`).join('; ')}.
    </Banner>
  );
}
