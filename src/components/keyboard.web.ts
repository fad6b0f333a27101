// Browsers resize the viewport for the keyboard, so the web build needs no keyboard library.
export { Fragment as KeyboardProvider } from 'react';
export {
  KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
} from 'react-native';

// With 'on-drag', react-native-web blurs the input on every scroll, including programmatic ones.
export const KEYBOARD_DISMISS_MODE = 'none';
