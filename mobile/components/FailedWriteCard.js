import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import useConfirmation from '../src/hooks/useConfirmation';
import { writeTypes } from '../src/store/features';
import { discardWrite, retryWrite } from '../src/store/writeActions';
import { spacing } from '../src/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Pill from './Pill';
import Row from './Row';

/** A write that the server rejected, with the server's reason. `isFinal` offers Discard only. */
const FailedWriteCard = ({ write, isFinal }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();
    const { describe, correctionScreen } = writeTypes[write.type];
    const title = describe(write.payload);

    const handleDiscard = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Discard this?',
            message: `“${title}” wasn’t saved and can’t be brought back.`,
            confirmLabel: 'Discard it',
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(discardWrite(write));
        }
    };

    const handleCorrection = () =>
        correctionScreen
            ? navigation.navigate(correctionScreen, { failedWriteId: write.id })
            : dispatch(retryWrite(write));

    return (
        <Card isFlush style={styles.card}>
            <ListRow
                title={title}
                titleAccessory={<Pill label="Not saved" tone="danger" />}
                leading={<IconTile icon="alert-circle-outline" tone="danger" />}
            >
                <AppText variant="small" color="danger">
                    {write.error.message}
                </AppText>
            </ListRow>
            <Row style={styles.actions}>
                <Button label="Discard" variant="neutral" isCompact isFlexible onPress={handleDiscard} />
                {!isFinal && (
                    <Button
                        label={correctionScreen ? 'Fix' : 'Try again'}
                        isCompact
                        isFlexible
                        onPress={handleCorrection}
                    />
                )}
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: 6, paddingBottom: spacing.lg },
    actions: { paddingHorizontal: spacing.lg },
});

export default FailedWriteCard;
