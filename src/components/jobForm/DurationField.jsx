import { LabeledControl } from '@/components/ui/LabeledControl';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { DURATION_PRESETS_MIN, getDurationMin, OTHER_DURATION } from '@/domain/jobForm';
import { formatDuration } from '@/utils/dateFormats';

const OPTIONS = [
  ...DURATION_PRESETS_MIN.map((durationMin) => ({ value: durationMin, label: formatDuration(durationMin) })),
  { value: OTHER_DURATION, label: 'Other' },
];

/** Preset durations, and a number of minutes for any other. `ref` and `error` belong to that number's input. */
export function DurationField({ draft, error, ref }) {
  const { values, setValue } = draft;
  const durationMin = getDurationMin(values);
  return (
    <>
      <LabeledControl label="Duration">
        <SegmentedControl
          label="Duration"
          options={OPTIONS}
          value={values.durationChoice}
          onChange={(choice) => setValue('durationChoice', choice)}
        />
      </LabeledControl>
      {values.durationChoice === OTHER_DURATION && (
        <TextField
          ref={ref}
          label="Minutes"
          inputMode="numeric"
          selectTextOnFocus
          value={values.durationText}
          error={error}
          hint={durationMin >= 60 ? formatDuration(durationMin) : null}
          onChangeText={(text) => setValue('durationText', text)}
        />
      )}
    </>
  );
}
