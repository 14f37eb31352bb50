import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../src/theme';
import HeroBackground from './HeroBackground';

/** A card on the brand gradient. Its text uses the `onHero` colours. */
const HeroCard = ({ discStyle, style, children, ...viewProps }) => (
    <View style={[styles.card, style]} {...viewProps}>
        <HeroBackground discStyle={discStyle} />
        {children}
    </View>
);

const styles = StyleSheet.create({
    card: { overflow: 'hidden', padding: spacing.lg, borderRadius: radii.card },
});

export default HeroCard;
