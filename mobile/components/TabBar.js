import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../src/theme';
import TabBarItem from './TabBarItem';

const TabBar = ({ state, descriptors, navigation, insets }) => {
    const styles = useThemedStyles(createStyles);

    const openTab = useCallback(
        (name, routeKey) => {
            navigation.emit({ type: 'tabPress', target: routeKey });
            navigation.navigate(name);
        },
        [navigation],
    );

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map(({ key, name }, index) => (
                <TabBarItem
                    key={key}
                    routeKey={key}
                    name={name}
                    icon={descriptors[key].options.icon}
                    isSelected={index === state.index}
                    onPress={openTab}
                />
            ))}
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
    });

export default TabBar;
