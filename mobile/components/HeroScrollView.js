import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../src/theme';
import ScreenScrollView from './ScreenScrollView';

/** The body of a full-bleed screen that starts with a hero. Once scrolled, the status bar keeps the hero's colour. */
const HeroScrollView = scrollProps => {
    const styles = useThemedStyles(createStyles);
    const { top } = useSafeAreaInsets();
    const [isScrolled, setIsScrolled] = useState(false);
    return (
        <>
            <ScreenScrollView
                bounces={false}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
                {...scrollProps}
            />
            {isScrolled && <View style={[styles.statusBarFill, { height: top }]} />}
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        statusBarFill: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.heroStart },
    });

export default HeroScrollView;
