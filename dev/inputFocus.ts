// A browser blurs a text input on a press anywhere else. On a phone it keeps the focus.
window.addEventListener(
  'mousedown',
  (event) => {
    const isInput = event.target instanceof Element && event.target.matches('input, textarea');
    if (!isInput) event.preventDefault();
  },
  { capture: true },
);
