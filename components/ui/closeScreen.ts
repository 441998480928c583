import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Returns to the previous screen, or to the first one when a deep link opened this screen. */
export function closeScreen(): void {
  Keyboard.dismiss();

  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
