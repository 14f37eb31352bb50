import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../src/hooks/useIsLargeText';
import { sizes, spacing } from '../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import IconTile from './IconTile';
import Row from './Row';
import Touchable from './Touchable';

/**
 * `leading` and `trailing` are inside the pressable area; `action` is a control of its own beside it.
 * `children` appear under the subtitle. With large text, a leading IconTile gives its width to the text.
 */
const ListRow = ({
    title,
    titleColor,
    titleAccessory,
    subtitle,
    subtitleColor = 'onSurfaceMuted',
    leading,
    trailing,
    action,
    onPress,
    hasChevron = Boolean(onPress) && !action,
    children,
    ...containerProps
}) => {
    const isLargeText = useIsLargeText();
    const maxLineCount = isLargeText ? 5 : 2;
    const isLeadingHidden = isLargeText && leading?.type === IconTile;
    const Container = onPress ? Touchable : View;
    return (
        <View style={styles.row}>
            <Container onPress={onPress} style={styles.content} {...containerProps}>
                {!isLeadingHidden && leading}
                <View style={styles.text}>
                    <Row isWrapping gap={6}>
                        <AppText
                            variant="bodyStrong"
                            color={titleColor}
                            numberOfLines={maxLineCount}
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                        {titleAccessory}
                    </Row>
                    {Boolean(subtitle) && (
                        <AppText variant="small" color={subtitleColor} numberOfLines={maxLineCount}>
                            {subtitle}
                        </AppText>
                    )}
                    {children}
                </View>
                {trailing}
                {hasChevron && <AppIcon name="chevron-forward" size={18} color="onSurfaceMuted" />}
            </Container>
            {action && <View style={styles.action}>{action}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
        flex: 1,
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: 10,
    },
    text: { flex: 1, gap: 1 },
    title: { flexShrink: 1 },
    action: { marginLeft: -spacing.sm, paddingRight: spacing.md },
});

export default ListRow;
