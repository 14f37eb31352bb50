import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Polygon, Stop } from 'react-native-svg';
import { useThemedStyles } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import { ARTWORK_BY_KIND, createLockedPalette, SHAPES } from './badgeArtwork';

const renderGradient = (id, from, to) => (
    <LinearGradient id={id} x1="0.2" y1="0" x2="0.8" y2="1">
        <Stop offset="0" stopColor={from} />
        <Stop offset="1" stopColor={to} />
    </LinearGradient>
);

/** A decorative medal; the text beside it names the badge. */
const BadgeIcon = ({ kind, size = 84, isLocked }) => {
    const id = useId().replace(/\W/g, '');
    const lockedPalette = useThemedStyles(createLockedPalette);
    const { dayCount, icon, palette } = ARTWORK_BY_KIND[kind];
    const { light, middle, dark, ribbons, outline } = isLocked ? lockedPalette : palette;
    const color = isLocked ? 'onSurfaceMuted' : 'onHero';
    const rim = `url(#${id}rim)`;
    const faceProps = { fill: `url(#${id}face)`, stroke: outline, strokeWidth: 1.5 };
    const numberStyle = { fontSize: size * (dayCount < 100 ? 0.26 : 0.22), lineHeight: size * 0.3 };

    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Defs>
                    {renderGradient(`${id}rim`, light, middle)}
                    {renderGradient(`${id}face`, dark, middle)}
                </Defs>
                <Path d={SHAPES.leftRibbon} fill={ribbons[0]} />
                <Path d={SHAPES.rightRibbon} fill={ribbons[1]} />
                {dayCount ? (
                    <G strokeLinejoin="round">
                        <Polygon points={SHAPES.outerHexagon} fill={rim} stroke={rim} strokeWidth={8} />
                        <Polygon points={SHAPES.innerHexagon} {...faceProps} />
                    </G>
                ) : (
                    <G strokeLinejoin="round">
                        <Polygon points={SHAPES.rosette} fill={rim} stroke={rim} strokeWidth={4} />
                        <Circle cx={50} cy={46} r={29} {...faceProps} />
                    </G>
                )}
            </Svg>
            <View style={styles.emblem}>
                <AppIcon
                    name={isLocked ? 'lock-closed' : icon}
                    size={size * (dayCount ? 0.16 : 0.32)}
                    color={color}
                />
                {Boolean(dayCount) && (
                    <AppText variant="numeral" color={color} allowFontScaling={false} style={numberStyle}>
                        {dayCount}
                    </AppText>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    emblem: { ...StyleSheet.absoluteFill, bottom: '8%', alignItems: 'center', justifyContent: 'center' },
});

export default BadgeIcon;
