import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ERROR_DURATION_MS, subscribeToErrorToasts } from '@/utils/toast';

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

function ErrorToastCard({ message }) {
  return <ToastCard icon={CircleAlert} message={message} className="bg-danger" />;
}

const toastRenderers = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={CircleCheck} message={text1} className="bg-primary" />,
  error: ({ text1, isVisible }) => isVisible && <ErrorToastCard message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastRenderers} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} keyboardOffset={0} />
  );
}

/**
 * Repeats error toasts inside a modal, which covers `ToastHost`. A second `ToastHost` would take over every toast and
 * lose those that are raised as the modal closes.
 */
export function ModalErrorToast() {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  useEffect(() => subscribeToErrorToasts(setToast), []);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), ERROR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="absolute inset-x-0 items-center" style={{ top: insets.top + 16, pointerEvents: 'none' }}>
      <ErrorToastCard message={toast.message} />
    </View>
  );
}
