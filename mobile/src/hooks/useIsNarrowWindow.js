import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether the window, in unscaled text points, is as narrow as the smallest phones. */
const useIsNarrowWindow = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
};

export default useIsNarrowWindow;
