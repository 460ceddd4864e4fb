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
    const isRetargeted = !touchedElements.some((element) => element === event.target);
    if (event.pointerType === 'touch' && isRetargeted) event.stopPropagation();
  },
  { capture: true },
);

export {};
