import { isDateInRun } from '@matside/domain/streaks';
import { StyleSheet, View } from 'react-native';
import useHabitCheck from '../../src/hooks/useHabitCheck';
import { radii, sizes, useThemedStyles } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';
import Touchable from '../Touchable';

const HabitCalendarDay = ({ habit, date, isToday, isDisabled, onCountPress }) => {
    const styles = useThemedStyles(createStyles);
    const check = useHabitCheck(habit, date);
    // The runs cover old days whose checks have not been loaded.
    const isMet = check.isMet || habit.recentRuns.some(run => isDateInRun(run, date));
    const isCounted = check.target > 1;
    const dateLabel = formatCalendarDate(date, 'dddd D MMMM');
    return (
        <Touchable
            role="checkbox"
            aria-checked={isMet}
            aria-label={isCounted ? `${dateLabel}: ${check.count} of ${check.target}` : dateLabel}
            disabled={isDisabled}
            onPress={isCounted ? () => onCountPress(date) : check.handleTap}
            style={styles.cell}
        >
            <View
                style={[
                    styles.square,
                    isToday && styles.todaySquare,
                    check.count > 0 && styles.startedSquare,
                    isMet && styles.metSquare,
                ]}
            >
                <AppText
                    variant="smallStrong"
                    color={isMet ? 'onPrimary' : 'onSurface'}
                    maxFontSizeMultiplier={1.2}
                >
                    {formatCalendarDate(date, 'D')}
                </AppText>
                {check.count > 0 && !isMet && (
                    <AppText variant="micro" color="primary" maxFontSizeMultiplier={1} numberOfLines={1}>
                        {check.count}/{check.target}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        cell: { height: sizes.touchTarget + 2, padding: 3 },
        square: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.input,
            backgroundColor: colors.surfaceMuted,
        },
        todaySquare: { borderWidth: 1.5, borderColor: colors.primary },
        startedSquare: { backgroundColor: colors.primarySoft },
        metSquare: { backgroundColor: colors.primary },
    });

export default HabitCalendarDay;
