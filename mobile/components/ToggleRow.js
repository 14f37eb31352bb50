import { StyleSheet, Switch, View } from 'react-native';
import { useAppTheme } from '../src/theme';
import ListRow from './ListRow';

/** The whole row is the switch, for touches and for screen readers; the native Switch shows its state. */
const ToggleRow = ({ title, subtitle, value, onChange, ...rowProps }) => {
    const { colors } = useAppTheme();
    return (
        <ListRow
            role="switch"
            aria-label={title}
            aria-checked={value}
            accessibilityHint={subtitle}
            title={title}
            subtitle={subtitle}
            hasChevron={false}
            onPress={() => onChange(!value)}
            trailing={
                <View aria-hidden style={styles.indicator}>
                    <Switch
                        value={value}
                        thumbColor={colors.onHero}
                        trackColor={{ false: colors.borderStrong, true: colors.switchTrack }}
                        ios_backgroundColor={colors.borderStrong}
                    />
                </View>
            }
            {...rowProps}
        />
    );
};

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
});

export default ToggleRow;
