import { useWindowDimensions } from 'react-native';

// The window's width in unscaled text points: 390 pt at font scale 1.35, or 320 pt at 1.15, is below it.
const MIN_REGULAR_WIDTH = 290;

/** Whether text is so large for the window that content should stack instead of sharing a row. */
const useIsLargeText = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
};

export default useIsLargeText;
