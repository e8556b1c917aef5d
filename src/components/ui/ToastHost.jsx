import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';

// Clears the tab bar and a pinned footer.
const BOTTOM_OFFSET = 96;

function ToastCard({ icon, message, className }) {
  return (
    <View className={`mx-4 min-h-12 flex-row items-center gap-2.5 rounded-3xl py-3 pl-4 pr-5 ${className}`}>
      <Icon icon={icon} color="onPrimary" size={20} />
      <Text color="onPrimary" weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const toastRenderers = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={CircleCheck} message={text1} className="bg-primary" />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard icon={CircleAlert} message={text1} className="bg-danger" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastRenderers} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} keyboardOffset={0} />
  );
}
