// After a touch, a browser sends a click to whatever is under the finger by then. A tap on the grid
// that opens a bottom sheet would thus also press the sheet's backdrop, and close it again.
let touchedElements: EventTarget[] = [];

addEventListener(
  'pointerdown',
  (event) => {
    touchedElements = event.composedPath();
  },
  { capture: true },
);

addEventListener(
  'click',
  (event) => {
    const control = event.target instanceof Element && event.target.closest('button, [tabindex]');
    const isRetargeted = control && !touchedElements.includes(control);
    if (event.pointerType === 'touch' && isRetargeted) event.stopPropagation();
  },
  { capture: true },
);

export {};
