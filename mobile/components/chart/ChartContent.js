import { clamp, formatNumber } from '@matside/domain/numbers';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useThemedStyles } from '../../src/theme';
import { formatCalendarDate } from '../../src/utils/format';
import AppText from '../AppText';
import ChartPlot from './ChartPlot';
import { computeLayout } from './layout';

const MARKER_SIZE = 20;
const TOOLTIP_SIZE = { width: 92, height: 44 };
const LABEL_HEIGHT = 14;

const ChartLabel = ({ color = 'onSurfaceMuted', ...textProps }) => (
    <AppText variant="micro" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1} {...textProps} />
);

/** The plot with its labels. A touch or a drag shows the value of the nearest point; scrolling hides it. */
const ChartContent = ({ points, goal, unit = '', width, height }) => {
    const styles = useThemedStyles(createStyles);
    const [selectedDate, setSelectedDate] = useState(null);
    const goalValue = goal?.value;
    const layout = useMemo(
        () => computeLayout({ points, goalValue, width, height }),
        [points, goalValue, width, height],
    );
    const { padding, ticks, dateLabels, getX, getY } = layout;
    const selectedPoint = points.find(point => point.date === selectedDate);
    const markedPoint = selectedPoint ?? points.at(-1);
    const marker = { x: getX(markedPoint.date), y: getY(markedPoint.value) };

    const selectNearestPoint = ({ nativeEvent }) => {
        const getDistance = point => Math.abs(getX(point.date) - nativeEvent.locationX);
        const { date } = points.reduce((best, point) =>
            getDistance(point) < getDistance(best) ? point : best,
        );
        setSelectedDate(date);
    };

    const tooltipPosition = {
        left: clamp(marker.x - TOOLTIP_SIZE.width / 2, 0, width - TOOLTIP_SIZE.width),
        top: marker.y > height / 2 ? marker.y - TOOLTIP_SIZE.height - spacing.md : marker.y + spacing.md,
    };

    return (
        <View
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectNearestPoint}
            onResponderMove={selectNearestPoint}
            onResponderTerminate={() => setSelectedDate(null)}
        >
            <View style={styles.content}>
                <ChartPlot points={points} goalValue={goalValue} layout={layout} />
                {ticks.map(tick => (
                    <ChartLabel key={tick} style={[styles.tick, { top: getY(tick) - LABEL_HEIGHT / 2 }]}>
                        {formatNumber(tick, 1)}
                    </ChartLabel>
                ))}
                <View style={[styles.dates, { right: padding.right }, points.length === 1 && styles.centred]}>
                    {dateLabels.map(({ date, text }) => (
                        <ChartLabel key={date}>{text}</ChartLabel>
                    ))}
                </View>
                {goal && (
                    <ChartLabel
                        variant="microStrong"
                        color="success"
                        style={[styles.goal, { top: getY(goalValue) - LABEL_HEIGHT - spacing.xs }]}
                    >
                        {goal.label}
                    </ChartLabel>
                )}
                <View style={[styles.marker, { left: marker.x, top: marker.y }]}>
                    <View style={styles.markerDot} />
                </View>
                {selectedPoint && (
                    <View style={[styles.tooltip, tooltipPosition]}>
                        <ChartLabel variant="smallStrong" color="surface">
                            {`${formatNumber(selectedPoint.value, 2)} ${unit}`.trim()}
                        </ChartLabel>
                        <ChartLabel color="surface">
                            {formatCalendarDate(selectedPoint.date, 'D MMM YYYY')}
                        </ChartLabel>
                    </View>
                )}
            </View>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        content: { pointerEvents: 'none' },
        tick: { position: 'absolute', right: 0 },
        dates: {
            position: 'absolute',
            left: 0,
            bottom: 0,
            flexDirection: 'row',
            justifyContent: 'space-between',
        },
        centred: { justifyContent: 'center' },
        goal: { position: 'absolute', left: 0 },
        marker: {
            position: 'absolute',
            width: MARKER_SIZE,
            height: MARKER_SIZE,
            marginLeft: -MARKER_SIZE / 2,
            marginTop: -MARKER_SIZE / 2,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.pill,
            backgroundColor: colors.primarySoft,
        },
        markerDot: {
            width: 12,
            height: 12,
            borderRadius: radii.pill,
            borderWidth: 2,
            borderColor: colors.surface,
            backgroundColor: colors.primary,
        },
        tooltip: {
            position: 'absolute',
            ...TOOLTIP_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.thumbnail,
            backgroundColor: colors.onSurface,
        },
    });

export default ChartContent;
