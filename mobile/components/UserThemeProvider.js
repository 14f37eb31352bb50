import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDeviceValue } from '../src/store/deviceValues';
import { AppThemeContext, themes } from '../src/theme';

/** Follows the system's appearance unless the device value `themeName` is `light` or `dark`. */
const UserThemeProvider = ({ children }) => {
    const systemThemeName = useColorScheme();
    const themeName = useSelector(state => selectDeviceValue(state, 'themeName'));
    return (
        <AppThemeContext value={themes[themeName] ?? themes[systemThemeName] ?? themes.light}>
            {children}
        </AppThemeContext>
    );
};

export default UserThemeProvider;
