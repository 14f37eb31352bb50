import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Fills its parent with the `shapes` inside `viewBox`, centred and resting on the bottom edge. */
const ShapeDrawing = ({ viewBox, shapes, colors }) => (
    <Svg
        width="100%"
        height="100%"
        viewBox={viewBox.join(' ')}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
    >
        {shapes.map(({ colorName, path, transform }, index) => (
            <Path key={index} d={path} fill={colors[colorName]} transform={transform} />
        ))}
    </Svg>
);

export default ShapeDrawing;
