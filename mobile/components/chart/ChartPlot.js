import { memo, useId } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { Area, Curve, VictoryArea, VictoryLine } from 'victory-native';
import { useAppTheme } from '../../src/theme';

/** Replaces victory-native's path, which passes `accessibilityHint` on to SVG elements that reject it. */
const SeriesPath = ({ d: pathData, paintProps }) => <Path d={pathData} {...paintProps} />;

/** The grid, the goal line and the series. `layout` is from computeLayout. */
const ChartPlot = ({ points, goalValue, layout }) => {
    const { colors } = useAppTheme();
    const gradientId = useId().replace(/\W/g, '');
    const { width, height, padding, domain, ticks, getDayIndex, getY } = layout;
    const data = points.map(({ date, value }) => ({ x: getDayIndex(date), y: value, y0: ticks[0] }));
    const seriesProps = { data, width, height, padding, domain, standalone: false, groupComponent: <G /> };
    const areaPaint = { fill: `url(#${gradientId})` };
    const linePaint = {
        fill: 'none',
        stroke: colors.primary,
        strokeWidth: 2.5,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    };

    const renderRule = (value, paintProps) => (
        <Line
            key={value}
            x1={padding.left}
            x2={width - padding.right}
            y1={getY(value)}
            y2={getY(value)}
            {...paintProps}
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
            {data.length > 1 && (
                <G>
                    <VictoryArea
                        {...seriesProps}
                        dataComponent={<Area pathComponent={<SeriesPath paintProps={areaPaint} />} />}
                    />
                    <VictoryLine
                        {...seriesProps}
                        dataComponent={<Curve pathComponent={<SeriesPath paintProps={linePaint} />} />}
                    />
                </G>
            )}
        </Svg>
    );
};

export default memo(ChartPlot);
