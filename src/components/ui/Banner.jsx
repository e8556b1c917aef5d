import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { useExclusivePress } from '@/hooks/useExclusivePress';

import { Icon } from './Icon';
import { Text } from './Text';

export const BANNER_TONES = {
  warning: { className: 'bg-warning-surface', color: 'warning', icon: TriangleAlert },
  danger: { className: 'bg-danger-surface', color: 'danger', icon: CircleAlert },
  info: { className: 'bg-info-surface', color: 'info', icon: Info },
  neutral: { className: 'bg-track', color: 'primary', icon: Info },
};

function BannerAction({ label, color, onPress }) {
  const { handlePress } = useExclusivePress(onPress);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className="min-h-12 min-w-12 shrink justify-center active:opacity-60"
    >
      <Text variant="supporting" weight="bold" color={color} numberOfLines={1} className="underline">
        {label}
      </Text>
    </Pressable>
  );
}

/** A tinted message card. `actions` is a list of `{ label, onPress }`. */
export function Banner({ tone = 'warning', icon, title, message, actions = [] }) {
  const { className, color, icon: defaultIcon } = BANNER_TONES[tone];
  return (
    <View
      className={`flex-row gap-3 rounded-card px-4 pt-3.5 ${actions.length > 0 ? 'pb-0.5' : 'pb-3.5'} ${className}`}
    >
      <Icon icon={icon ?? defaultIcon} color={color} size={20} />
      <View className="flex-1">
        <View accessible className="gap-0.5">
          {title ? (
            <Text variant="supporting" weight="bold" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="supporting" color={color}>
              {message}
            </Text>
          ) : null}
        </View>
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map((action) => (
            <BannerAction key={action.label} color={color} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}
