import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../src/store/account/selectors';
import { spacing, useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import MessageUserButton from '../chat/MessageUserButton';
import Figure from '../figure/Figure';
import Row from '../Row';

const NoPlanCard = () => {
    const styles = useThemedStyles(createStyles);
    const navigation = useNavigation();
    const { coachId, coachName } = useSelector(selectUser);
    return (
        <Card isFlush>
            <View style={styles.picture}>
                <Figure demonstrationKey="gluteBridge" style={styles.figure} />
            </View>
            <View style={styles.text}>
                <AppText role="heading" variant="numeral" align="center">
                    Your mat is ready
                </AppText>
                <AppText color="onSurfaceVariant" align="center">
                    Ask your coach for a plan or browse plans
                </AppText>
                <Row style={styles.actions}>
                    {coachId && (
                        <MessageUserButton
                            userId={coachId}
                            name={coachName}
                            label={`Ask ${coachName}`}
                            isCompact
                            isFlexible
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
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        picture: { height: 150, padding: spacing.lg, backgroundColor: colors.primarySoft },
        figure: { flex: 1 },
        text: { gap: spacing.xs, padding: spacing.lg },
        actions: { marginTop: spacing.md },
    });

export default NoPlanCard;
