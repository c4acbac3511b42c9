import { TextInput } from 'react-native';

const TOUCH_SLOP = 8;

/** On Android a swipe cancels the press under it; a browser still reports a click. */
function suppressClicksAfterDrag(): void {
  let pointerDownX = 0;
  window.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true);
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - pointerDownX) > TOUCH_SLOP)
        event.stopPropagation();
    },
    true,
  );
}

/** Supplies what Android has and react-native-web lacks. */
export function emulatePhoneWindow(): void {
  // react-native-safe-area-context measures the padding of a hidden element that uses env().
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset-top'] { padding: 28px 0 16px !important; }
    * { scrollbar-width: none; }`;
  document.head.append(style);

  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  suppressClicksAfterDrag();
}
