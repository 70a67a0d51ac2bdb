/**
 * A browser follows a touch with a click. A tap on the map has opened the next screen by then, and
 * the click would press whatever that screen shows under the finger.
 */
export function suppressCanvasClicks(): void {
  document.addEventListener('touchend', (event) => {
    const isOnCanvas =
      event.target instanceof Element && event.target.closest('[data-testid=map-canvas]') !== null;
    if (isOnCanvas && event.cancelable) event.preventDefault();
  });
}
