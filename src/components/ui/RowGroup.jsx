import { Children } from 'react';
import { View } from 'react-native';

/** Stacks rows with a rule between them. With `isCard` false it has no background or padding, as a sheet needs. */
export function RowGroup({ isCard = true, className = '', children }) {
  return (
    <View className={`${isCard ? 'rounded-card bg-surface px-4' : ''} ${className}`}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-divider' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}
