import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useAppTheme } from '../src/theme';

/** Screens stay mounted under one another, so only the focused one sets the status bar. */
const FocusedStatusBar = ({ isLight }) => {
    const { isDark } = useAppTheme();
    return useIsFocused() ? (
        <StatusBar barStyle={isLight || isDark ? 'light-content' : 'dark-content'} />
    ) : null;
};

export default FocusedStatusBar;
