import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** True for a phone in landscape, which has width to spare and little height. False for a tablet. */
export const useIsShortWindow = (): boolean => {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_REGULAR_HEIGHT;
};
