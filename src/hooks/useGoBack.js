import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen only: a second tap during the exit animation does nothing. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
