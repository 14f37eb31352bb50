import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import Row from '../Row';
import UserAvatar from '../UserAvatar';

/** Something that a coach or client wrote. `detail` follows the name, and `action` sits at the end. */
const CommentRow = ({ authorName, detail, text, action }) => (
    <Row gap={spacing.md} style={styles.row}>
        <UserAvatar name={authorName} size={32} />
        <View style={styles.body}>
            <Row isWrapping gap={6}>
                <AppText variant="smallStrong">{authorName}</AppText>
                <AppText variant="small" color="onSurfaceMuted">
                    {detail}
                </AppText>
            </Row>
            <AppText selectable>{text}</AppText>
        </View>
        {action && <View style={styles.action}>{action}</View>}
    </Row>
);

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    body: { flex: 1, gap: spacing.xxs },
    action: { margin: -spacing.md, marginLeft: -spacing.sm },
});

export default CommentRow;
