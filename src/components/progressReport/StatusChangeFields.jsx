import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LabeledControl } from '@/components/ui/LabeledControl';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PAUSE_REASONS } from '@/domain/progressReport';

/** Offers `transition`, and the common reasons once Pause is chosen. `onChange` takes the values that changed. */
export function StatusChangeFields({ transition, statusTo, reason, onChange }) {
  const options = [
    { value: null, label: 'Note only' },
    { value: transition.statusTo, label: `${transition.label} job` },
  ];
  return (
    <>
      <SegmentedControl
        label="Report type"
        options={options}
        value={statusTo}
        onChange={(value) => onChange({ statusTo: value })}
      />
      {statusTo === 'paused' && (
        <LabeledControl label="Reason">
          <View role="radiogroup" aria-label="Reason" className="flex-row flex-wrap gap-x-2">
            {PAUSE_REASONS.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === reason}
                onPress={() => onChange({ reason: option === reason ? null : option })}
              />
            ))}
          </View>
        </LabeledControl>
      )}
    </>
  );
}
