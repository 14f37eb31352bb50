import { validateCheckInReply } from '@matside/domain/coaching';
import { useNavigation } from '@react-navigation/native';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { useSaveCheckInReviewMutation } from '../../src/store/coaching/checkInQueries';
import ActionFooter from '../ActionFooter';
import Button from '../Button';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import OfflineBanner from '../OfflineBanner';
import ScreenScrollView from '../ScreenScrollView';
import UserAvatar from '../UserAvatar';
import CheckInCard from './CheckInCard';
import CheckInContext from './CheckInContext';
import CheckInReplyField from './CheckInReplyField';

/** Give it the check-in's id as `key`, so that the next check-in starts with an empty reply. */
const CheckInReviewForm = ({ checkIn, onReviewed, onSkip }) => {
    const navigation = useNavigation();
    const [saveCheckInReview] = useSaveCheckInReviewMutation();
    const form = useFormState({
        initialValues: { text: '' },
        validate: validateCheckInReply,
        onSubmit: async ({ text }) => onReviewed(await saveCheckInReview({ id: checkIn.id, text }).unwrap()),
    });
    const hasReply = form.values.text.trim() !== '';
    useLeaveGuard(hasReply);

    return (
        <>
            <ScreenScrollView>
                <OfflineBanner message="Replying needs a connection." />
                <ListCard>
                    <ListRow
                        title={checkIn.clientName}
                        subtitle="See logs and progress"
                        leading={<UserAvatar name={checkIn.clientName} />}
                        onPress={() => navigation.push('ClientDetail', { clientId: checkIn.userId })}
                    />
                </ListCard>
                <CheckInCard checkIn={checkIn} />
                <CheckInReplyField form={form} />
                <CheckInContext clientId={checkIn.userId} />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button
                    label="Skip"
                    variant="neutral"
                    disabled={hasReply || form.isSubmitting}
                    onPress={onSkip}
                />
                <Button
                    label={hasReply ? 'Send reply' : 'Mark as reviewed'}
                    variant={hasReply ? 'primary' : 'secondary'}
                    isFlexible
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
            </ActionFooter>
        </>
    );
};

export default CheckInReviewForm;
