import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Like useSelector, but a change renders nothing while another screen covers the caller's. */
const useFocusedSelector = selector => {
    const isFocused = useIsFocused();
    return useSelector(selector, (previous, next) => !isFocused || previous === next);
};

export default useFocusedSelector;
