import { TextInput } from 'react-native';

/** Supplies what Android has and react-native-web lacks. */
export function emulatePhoneWindow(): void {
  // react-native-safe-area-context measures the padding of a hidden element that uses env().
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset-top'] { padding: 28px 0 16px !important; }
    * { scrollbar-width: none; }`;
  document.head.append(style);

  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
