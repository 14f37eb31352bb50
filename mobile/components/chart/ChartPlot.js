import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea, VictoryLine } from 'victory-native';
import { useAppTheme } from '../../src/theme';

/** The grid, the goal line and the series. `layout` is from computeLayout. */
const ChartPlot = ({ points, goalValue, layout }) => {
    const { colors } = useAppTheme();
    const gradientId = useId().replace(/\W/g, '');
    const { width, height, padding, domain, ticks, getDayIndex } = layout;
    const sharedProps = { width, height, padding, domain, standalone: false, groupComponent: <G /> };
    const series = points.map(({ date, value }) => ({ x: getDayIndex(date), y: value, y0: ticks[0] }));

    const renderRule = (value, style) => (
        <VictoryLine
            key={value}
            {...sharedProps}
            data={domain.x.map(x => ({ x, y: value }))}
            style={{ data: style }}
        />
    );

    return (
        <Svg width={width} height={height}>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={colors.primary} stopOpacity={0.24} />
                    <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            {ticks
                .filter(tick => tick !== goalValue)
                .map(tick => renderRule(tick, { stroke: colors.border, strokeWidth: 1 }))}
            {goalValue !== undefined &&
                renderRule(goalValue, { stroke: colors.success, strokeWidth: 1.5, strokeDasharray: '4,4' })}
            {series.length > 1 && (
                <G>
                    <VictoryArea
                        {...sharedProps}
                        data={series}
                        style={{ data: { fill: `url(#${gradientId})`, stroke: 'none' } }}
                    />
                    <VictoryLine
                        {...sharedProps}
                        data={series}
                        style={{
                            data: {
                                stroke: colors.primary,
                                strokeWidth: 2.5,
                                strokeLinecap: 'round',
                                strokeLinejoin: 'round',
                            },
                        }}
                    />
                </G>
            )}
        </Svg>
    );
};

export default memo(ChartPlot);
