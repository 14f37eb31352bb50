import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const TabBarItem = ({ routeKey, name, icon, isSelected, onPress }) => {
    const color = isSelected ? 'primary' : 'onSurfaceMuted';
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            onPress={() => onPress(name, routeKey)}
            style={styles.tab}
        >
            <AppIcon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <AppText
                variant={isSelected ? 'microStrong' : 'micro'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
            >
                {name}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tab: {
        flex: 1,
        minHeight: sizes.control + spacing.xs,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 3,
    },
});

export default memo(TabBarItem);
