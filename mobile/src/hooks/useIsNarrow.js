import { useWindowDimensions } from 'react-native';

// The window's width in unscaled text points.
const MIN_WIDE_WIDTH = 350;

/** Whether a row should give its text the space of a chevron, a large picture or a long label. */
const useIsNarrow = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_WIDE_WIDTH;
};

export default useIsNarrow;
