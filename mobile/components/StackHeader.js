import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../src/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** The header of a pushed screen: Back, a centred title, and `trailing` controls. */
const StackHeader = ({
    title,
    subtitle,
    trailing,
    backIcon = 'chevron-back',
    backLabel = 'Back',
    onBack,
    color,
    style,
}) => {
    const navigation = useNavigation();
    return (
        <Row gap={0} style={[styles.header, style]}>
            <View style={styles.side}>
                <IconButton
                    icon={backIcon}
                    label={backLabel}
                    color={color}
                    onPress={onBack ?? (() => navigation.goBack())}
                />
            </View>
            <View style={styles.titles}>
                {Boolean(title) && (
                    <AppText
                        role="heading"
                        variant="heading"
                        color={color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </AppText>
                )}
                {subtitle}
            </View>
            <Row gap={0} style={[styles.side, trailing && styles.trailing]}>
                {trailing}
            </Row>
        </Row>
    );
};

const styles = StyleSheet.create({
    header: { minHeight: sizes.control + spacing.xs, paddingHorizontal: spacing.sm },
    side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget + spacing.xl },
    titles: { flexShrink: 1, alignItems: 'center' },
    // Wide enough for two icon buttons.
    trailing: { minWidth: 2 * sizes.touchTarget, justifyContent: 'flex-end' },
});

export default StackHeader;
