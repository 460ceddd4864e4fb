import { View } from 'react-native';

/** The grid's share of jest-expo's 750 × 1334 window. */
const DEFAULT_SIZE = { width: 750, height: 900 };
const PAGE_Y = 150;

/** Jest has no layout engine, so `measure` reports this size for every view. */
export const mockMeasuredSize = ({ width, height }: typeof DEFAULT_SIZE): void => {
  jest
    .spyOn(View.prototype, 'measure')
    .mockImplementation((callback) => callback(0, 0, width, height, 0, PAGE_Y));
};

beforeEach(() => mockMeasuredSize(DEFAULT_SIZE));
