import { useNavigation } from 'expo-router';

/** Returns a function that leaves the current route. It returns false on the second of two taps. */
export const useCloseRoute = (): (() => boolean) => {
  const navigation = useNavigation();
  return () => {
    const isOpen = navigation.isFocused();
    if (isOpen) navigation.goBack();
    return isOpen;
  };
};
