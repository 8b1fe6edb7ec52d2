import { useNavigation } from '@react-navigation/native';
import { showSuccessToast } from '@/components/toasts';

/** Returns a function that confirms a finished task and leaves the screen. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  return (message) => {
    showSuccessToast(message);
    // The user may have left while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  };
}
