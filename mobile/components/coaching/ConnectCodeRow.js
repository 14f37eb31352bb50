import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import LinkButton from '../LinkButton';
import Row from '../Row';

const ConnectCodeRow = ({ onShare }) => {
    const connectCode = useSelector(state => selectUser(state)?.connectCode);
    return (
        <Row style={styles.row}>
            <AppIcon name="key-outline" size={18} color="onSurfaceMuted" />
            <AppText variant="small" color="onSurfaceMuted" style={styles.text}>
                Your connect code <AppText variant="smallStrong">{connectCode}</AppText>
            </AppText>
            <LinkButton label="Share" onPress={onShare} />
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { marginTop: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
    text: { flex: 1 },
});

export default ConnectCodeRow;
