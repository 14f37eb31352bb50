import { downsamplePoints } from '@matside/domain/charts';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

/**
 * Draws `points` (`{ date, value }` in display units) and an optional `goal` line (`{ value, label }`).
 * `label` describes the chart to screen readers. `unit` follows the value of a touched point.
 */
const LineChart = ({ points, goal, label, unit, height = 180 }) => {
    const [width, setWidth] = useState(0);
    const drawnPoints = useMemo(
        () => downsamplePoints([...points].sort((first, second) => (first.date < second.date ? -1 : 1))),
        [points],
    );

    const renderChart = () => {
        // Required here, so that victory-native loads with the first chart and not at launch.
        const ChartContent = require('./chart/ChartContent').default;
        return <ChartContent points={drawnPoints} goal={goal} unit={unit} width={width} height={height} />;
    };

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={{ height }}
        >
            {width > 0 && points.length > 0 && renderChart()}
        </View>
    );
};

export default LineChart;
