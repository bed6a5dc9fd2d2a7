import { useWindowDimensions } from 'react-native';

import { spacing } from '../constants/tokens';

const MIN_TABLET_WIDTH = 700;
const MIN_SPLIT_WIDTH = 1000;
const MIN_TABLET_HEIGHT = 500;

/** Classifies the window: `isWide` fits a split view, `isPhone` fits one narrow column. */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const isPhone = width < MIN_TABLET_WIDTH || height < MIN_TABLET_HEIGHT;
  return {
    width,
    height,
    fontScale,
    isPhone,
    isWide: !isPhone && width >= MIN_SPLIT_WIDTH,
    gutter: isPhone ? spacing.lg : spacing.xxl,
  };
};
