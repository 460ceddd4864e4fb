/** The logo: a camera lens in the middle cell of a grid. Paths are in a 48 × 48 view box. */
export const LOGO = {
  size: 48,
  cornerRadius: 11,
  gridPath: 'M14 5V43M34 5V43M5 14H43M5 34H43',
  gridColor: '#86efac',
  gridOpacity: 0.7,
  gridWidth: 1.2,
  /** With `fillRule="evenodd"`: a square, the ring cut out of it, and the lens inside the ring. */
  cellPath:
    'M13.4 13.4H34.6V34.6H13.4ZM16.8 24a7.2 7.2 0 1 0 14.4 0a7.2 7.2 0 1 0-14.4 0ZM19.6 24a4.4 4.4 0 1 0 8.8 0a4.4 4.4 0 1 0-8.8 0Z',
};
