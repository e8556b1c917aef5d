import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { BackHandler, Platform, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/hooks/useThemeColors';

function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function JobSearchField({ query, onChange, onClose }) {
  const colors = useThemeColors();
  useAndroidBack(onClose);
  return (
    <View className="flex-row items-center gap-2 rounded-sheet bg-header-control pl-4">
      <Icon icon={Search} color="headerMuted" size={20} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label="Search jobs"
        placeholder="Name, street or job number"
        placeholderTextColor={colors.headerMuted}
        cursorColor={colors.onHeader}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.6}
        value={query}
        onChangeText={onChange}
        className="min-h-12 min-w-0 flex-1 text-[16px] text-on-header web:outline-none"
      />
      <IconButton icon={X} label="Close search" variant="plainHeader" onPress={onClose} />
    </View>
  );
}
