import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { selectRecentlyFinishedEnrollment } from '../../src/store/training/planSelectors';
import { spacing, useThemedStyles } from '../../src/theme';
import { formatWorkoutsDone } from '../../src/utils/trainingFormat';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import MessageUserButton from '../chat/MessageUserButton';
import Figure from '../figure/Figure';
import Row from '../Row';
import ConnectCoachSheet from '../settings/ConnectCoachSheet';

const MAX_BUTTON_NAME_LENGTH = 8;

const INVITATION = {
    demonstrationKey: 'gluteBridge',
    title: 'Your mat is ready',
    message: 'Ask your coach for a plan or browse plans',
};

const describeFinish = enrollment => ({
    demonstrationKey: 'shadowBoxing',
    title: `You finished ${enrollment.planTitle}`,
    message: `${formatWorkoutsDone(enrollment)} done. What’s next?`,
});

/** Leads to a plan. For a week after one ends, it also celebrates that one. */
const NoPlanCard = () => {
    const styles = useThemedStyles(createStyles);
    const navigation = useNavigation();
    const { coachId, coachName } = useSelector(selectUser);
    const finishedEnrollment = useSelector(selectRecentlyFinishedEnrollment);
    const [isConnecting, setIsConnecting] = useState(false);
    const { demonstrationKey, title, message } = finishedEnrollment
        ? describeFinish(finishedEnrollment)
        : INVITATION;
    return (
        <Card isFlush>
            <View style={styles.picture}>
                <Figure demonstrationKey={demonstrationKey} style={styles.figure} />
            </View>
            <View style={styles.text}>
                <AppText role="heading" variant="numeral" align="center">
                    {title}
                </AppText>
                <AppText color="onSurfaceVariant" align="center">
                    {message}
                </AppText>
                <Row style={styles.actions}>
                    {coachId ? (
                        <MessageUserButton
                            userId={coachId}
                            name={coachName}
                            label={
                                coachName.length > MAX_BUTTON_NAME_LENGTH ? 'Ask coach' : `Ask ${coachName}`
                            }
                            isCompact
                            isFlexible
                        />
                    ) : (
                        <Button
                            label="Add a coach"
                            variant="secondary"
                            isCompact
                            isFlexible
                            onPress={() => setIsConnecting(true)}
                        />
                    )}
                    <Button
                        label="Browse plans"
                        isCompact
                        isFlexible
                        onPress={() => navigation.navigate('Train', { section: 'plans' })}
                    />
                </Row>
            </View>
            {isConnecting && <ConnectCoachSheet onClose={() => setIsConnecting(false)} />}
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        picture: { height: 150, padding: spacing.lg, backgroundColor: colors.primarySoft },
        figure: { flex: 1 },
        text: { gap: spacing.xs, padding: spacing.lg },
        actions: { alignItems: 'stretch', marginTop: spacing.md },
    });

export default NoPlanCard;
