import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import { formatCalendarDate, joinDetails } from '../../src/utils/format';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

const STATUS_MARKS = {
    pending: { icon: 'ellipse', size: 7, color: 'primary', label: 'planned' },
    done: { icon: 'checkmark-circle', size: 14, color: 'success', label: 'done' },
    missed: { icon: 'ellipse-outline', size: 9, color: 'onSurfaceMuted', label: 'missed' },
};

const DayCell = ({ date, status, isToday, isSelected, onSelect }) => {
    const styles = useThemedStyles(createStyles);
    const mark = STATUS_MARKS[status];
    const getColor = color => (isSelected ? 'onPrimary' : color);
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            aria-label={joinDetails(formatCalendarDate(date, 'dddd D MMMM'), mark?.label)}
            onPress={() => onSelect(date)}
            style={styles.cell}
        >
            <View style={[styles.content, isToday && styles.today, isSelected && styles.selected]}>
                <AppText variant="microStrong" color={getColor('onSurfaceMuted')} maxFontSizeMultiplier={1.3}>
                    {formatCalendarDate(date, 'ddd')}
                </AppText>
                <AppText variant="heading" color={getColor('onSurface')} maxFontSizeMultiplier={1.3}>
                    {formatCalendarDate(date, 'D')}
                </AppText>
                <View style={styles.mark}>
                    {mark && <AppIcon name={mark.icon} size={mark.size} color={getColor(mark.color)} />}
                </View>
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        cell: { flex: 1, paddingHorizontal: 3 },
        content: {
            alignItems: 'center',
            paddingTop: spacing.sm,
            paddingBottom: spacing.xs,
            borderRadius: radii.bubble,
        },
        today: { backgroundColor: colors.primarySoft },
        selected: { backgroundColor: colors.primary },
        mark: { height: 18, justifyContent: 'center' },
    });

export default memo(DayCell);
