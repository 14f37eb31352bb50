import Svg, { Circle, Path } from 'react-native-svg';

const MAT_COLOR = '#7CC7FF';

/** The Matside mark in the colour value `color`. */
const Logo = ({ size, color }) => (
    <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="12 12 76 76"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
    >
        <Path d="M24 63L32 35L50 55L68 35L76 63" stroke={color} strokeWidth={10} />
        <Circle cx={50} cy={26} r={7.5} fill={color} />
        <Path d="M18 78H82" stroke={MAT_COLOR} strokeWidth={7} />
    </Svg>
);

export default Logo;
