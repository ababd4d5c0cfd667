import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The events that KeyboardAvoidingView uses, so that the inset and its padding change together.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** The height of the home indicator or navigation bar, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  // Not Keyboard.isVisible(), which is still true on iOS after HIDE_EVENT.
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isKeyboardVisible ? 0 : insets.bottom;
}
