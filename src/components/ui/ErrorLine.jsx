import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorLine({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text role="alert" variant="supporting" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
