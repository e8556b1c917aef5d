import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useExclusivePress } from '@/hooks/useExclusivePress';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Icon } from './Icon';
import { Text } from './Text';

const CONTENT_CLASSES = 'min-h-16 flex-1 flex-row items-center gap-3.5 py-3';

// Actions move to a line of their own when the text would be narrower than this, times the font scale.
const MIN_TEXT_WIDTH = 110;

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
  const { fontScale } = useWindowDimensions();
  const isIconHidden = useIsCompact() && Boolean(actions);
  const contentProps = { style: actions ? { minWidth: MIN_TEXT_WIDTH * fontScale } : undefined, ...accessibilityProps };
  const hasChevron = Boolean(onPress) && trailing === undefined && !actions;
  const content = (
    <>
      {icon && !isIconHidden && <Icon icon={icon} color={color} />}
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
    <View className="flex-row flex-wrap items-center gap-x-2">
      {onPress ? (
        <Pressable
          role="button"
          onPress={handlePress}
          className={`${CONTENT_CLASSES} active:opacity-60`}
          {...contentProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASSES} {...contentProps}>
          {content}
        </View>
      )}
      {actions ? <View className="flex-row items-center gap-2 py-2">{actions}</View> : null}
    </View>
  );
}
