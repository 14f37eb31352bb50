import { useState } from 'react';
import { Share, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useConfirmation from '../../src/hooks/useConfirmation';
import { selectUser } from '../../src/store/account/selectors';
import { replaceConnectCode } from '../../src/store/coaching/actions';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import HeroCard from '../HeroCard';
import Notice from '../Notice';

const ConnectCodeSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const connectCode = useSelector(state => selectUser(state)?.connectCode ?? '');
    const [errorMessage, setErrorMessage] = useState(null);
    const [isReplacing, setIsReplacing] = useState(false);

    const handleShare = () =>
        Share.share({
            message: `Train with me on Matside. Create your account and enter my connect code: ${connectCode}`,
        }).catch(() => setErrorMessage('We couldn’t open sharing. Copy the code and send it yourself.'));

    const handleRegenerate = async () => {
        const isConfirmed = await askConfirmation({
            title: 'Replace your code?',
            message: `${connectCode} will stop working. Your current clients stay connected.`,
            confirmLabel: 'Replace code',
        });
        if (isConfirmed) {
            setErrorMessage(null);
            setIsReplacing(true);
            await dispatch(replaceConnectCode()).catch(error => setErrorMessage(error.message));
            setIsReplacing(false);
        }
    };

    return (
        <BottomSheet title="Invite a client" onClose={onClose}>
            <HeroCard style={styles.card}>
                <AppText variant="overline" color="onHeroMuted">
                    Your connect code
                </AppText>
                <AppText
                    selectable
                    aria-label={[...connectCode].join(' ')}
                    variant="display"
                    color="onHero"
                    style={styles.code}
                >
                    {connectCode}
                </AppText>
            </HeroCard>
            <AppText color="onSurfaceVariant">
                Clients enter it when they sign up, or later in Settings. Anyone who has it can connect with
                you.
            </AppText>
            <Notice message={errorMessage} />
            <Button label="Share code" icon="share-outline" disabled={isReplacing} onPress={handleShare} />
            <Button
                label="Get a new code"
                variant="text"
                isCompact
                isLoading={isReplacing}
                onPress={handleRegenerate}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
    code: { letterSpacing: 6 },
});

export default ConnectCodeSheet;
