import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { useExclusivePress } from '@/hooks/useExclusivePress';

import { Icon } from './Icon';
import { Text } from './Text';

const CONTENT_CLASSES = 'min-h-16 flex-1 flex-row items-center gap-3.5 py-3';

/**
 * A row of a RowGroup. With `onPress` it is a button, and ends in a chevron unless `trailing` is given.
 * `trailing` is part of the button; `actions` are separate controls after it.
 */
export function ListRow({
  icon,
  title,
  subtitle,
  color = 'primary',
  subtitleColor = 'muted',
  trailing,
  actions,
  onPress,
  ...accessibilityProps
}) {
  const { handlePress } = useExclusivePress(onPress);
  const hasChevron = Boolean(onPress) && trailing === undefined && !actions;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} color="outline" size={20} /> : trailing}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          onPress={handlePress}
          className={`${CONTENT_CLASSES} active:opacity-60`}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASSES} {...accessibilityProps}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}
