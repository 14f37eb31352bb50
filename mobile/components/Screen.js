import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../src/theme';
import FocusedStatusBar from './FocusedStatusBar';

/**
 * The root of a screen. It keeps clear of the status bar unless `isFullBleed`.
 * The root navigator makes room for the keyboard, so no screen needs to.
 */
const Screen = ({ isFullBleed, hasHeroTop, style, children }) => {
    const styles = useThemedStyles(createStyles);
    const { top, left, right } = useSafeAreaInsets();
    const insetStyle = !isFullBleed && { paddingTop: top, paddingLeft: left, paddingRight: right };
    return (
        <View style={[styles.screen, insetStyle, style]}>
            <FocusedStatusBar isLight={hasHeroTop} />
            {children}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
    });

export default Screen;
