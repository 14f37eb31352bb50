import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useThemedStyles } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const TabBar = ({ state, descriptors, navigation, insets }) => {
    const styles = useThemedStyles(createStyles);
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const isSelected = index === state.index;
                const { icon } = descriptors[route.key].options;
                const color = isSelected ? 'primary' : 'onSurfaceMuted';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(route.name)}
                        style={styles.tab}
                    >
                        <AppIcon name={isSelected ? icon : `${icon}-outline`} color={color} />
                        <AppText
                            variant={isSelected ? 'microStrong' : 'micro'}
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.1}
                        >
                            {route.name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bar: {
            flexDirection: 'row',
            borderTopWidth: StyleSheet.hairlineWidth,
            borderTopColor: colors.border,
            backgroundColor: colors.surface,
        },
        tab: {
            flex: 1,
            minHeight: sizes.control + spacing.xs,
            alignItems: 'center',
            justifyContent: 'center',
            gap: 3,
        },
    });

export default TabBar;
