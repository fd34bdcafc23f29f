const LONG_PRESS_DURATION_MS = 400;

/** Suppresses the browser's default actions that a phone does not have. */
export function emulatePhoneInput(): void {
  // Pressing a button does not blur the focused input. The keypad relies on that.
  document.addEventListener('mousedown', event => {
    if (!(event.target as Element).matches('input, textarea')) event.preventDefault();
  });

  // A long press opens no browser menu.
  document.addEventListener('contextmenu', event => {
    if (event.pointerType === 'touch') event.preventDefault();
  });

  // The release of a long press is not a click on the sheet that the press opened.
  let touchStartTimeMs = 0;
  document.addEventListener('touchstart', event => {
    touchStartTimeMs = event.timeStamp;
  });
  document.addEventListener('touchend', event => {
    const { clientX, clientY } = event.changedTouches[0];
    const isCovered = document.elementFromPoint(clientX, clientY) !== event.target;
    const isLongPress = event.timeStamp - touchStartTimeMs >= LONG_PRESS_DURATION_MS;
    if (event.cancelable && isLongPress && isCovered) event.preventDefault();
  });
}
