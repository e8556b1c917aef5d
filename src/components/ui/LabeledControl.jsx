import { View } from 'react-native';

import { ErrorLine } from './ErrorLine';
import { Text } from './Text';

/** Lays out a form control with its label above, and its error or hint below. */
export function LabeledControl({ label, isRequired = false, error, hint, accessory, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-end justify-between gap-3">
        <Text weight="medium" className="shrink">
          {isRequired ? `${label} *` : label}
        </Text>
        {accessory}
      </View>
      {children}
      <ErrorLine message={error} />
      {!error && hint ? <Text variant="supporting">{hint}</Text> : null}
    </View>
  );
}
