import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { STATUS_LABELS } from '@/domain/jobStatus';

/** A paused job stays on the third step, under its own name. */
export function StatusSteps({ status }) {
  const steps = ['assigned', 'en_route', status === 'paused' ? 'paused' : 'on_site', 'completed'];
  const currentIndex = steps.indexOf(status);

  function getBarClass(step, index) {
    if (index > currentIndex) return 'bg-header-control';
    return step === 'paused' ? 'bg-header-warning' : 'bg-header-accent';
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${STATUS_LABELS[status]}`}
      className="flex-row gap-1"
    >
      {steps.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View className={`h-1 rounded-full ${getBarClass(step, index)}`} />
          <Text
            variant="label"
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'onHeader' : 'headerMuted'}
            maxFontSizeMultiplier={1.1}
          >
            {STATUS_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}
