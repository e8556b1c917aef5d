import { View } from 'react-native';

export function Card({ className = '', ...viewProps }) {
  return <View className={`rounded-card bg-surface p-4 ${className}`} {...viewProps} />;
}
