import { View } from 'react-native';

import { Card } from './Card';

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 3 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="h-3.5 w-1/3 rounded-full bg-secondary" />
          <View className="h-5 w-3/5 rounded-full bg-secondary" />
          <View className="h-3.5 w-4/5 rounded-full bg-secondary" />
        </Card>
      ))}
    </View>
  );
}
