import { validateCheckInReply } from '@matside/domain/coaching';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import CheckInCard from '../../components/checkIns/CheckInCard';
import CheckInReplyField from '../../components/checkIns/CheckInReplyField';
import ClientScreenHeader from '../../components/coaching/ClientScreenHeader';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { useSaveCheckInReviewMutation } from '../../src/store/coaching/checkInQueries';

/** Writes or corrects the reply to one check-in, also after its review. */
const CheckInReplyScreen = ({ route }) => {
    const { checkIn, clientName } = route.params;
    const showSnackbar = useSnackbar();
    const [saveCheckInReview] = useSaveCheckInReviewMutation();

    const form = useFormState({
        initialValues: { text: checkIn.reply?.text ?? '' },
        validate: reply =>
            reply.text.trim() ? validateCheckInReply(reply) : { text: 'Write a reply first' },
        onSubmit: async ({ text }) => {
            await saveCheckInReview({ id: checkIn.id, text }).unwrap();
            showSnackbar(checkIn.reply ? 'Reply updated' : 'Reply sent');
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    return (
        <Screen>
            <ClientScreenHeader title={checkIn.reply ? 'Edit reply' : 'Reply'} clientName={clientName} />
            <ScreenScrollView>
                <OfflineBanner message="Replying needs a connection." />
                <CheckInCard checkIn={{ ...checkIn, reply: null }} />
                <CheckInReplyField form={form} />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button
                    label={checkIn.reply ? 'Save reply' : 'Send reply'}
                    isFlexible
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
            </ActionFooter>
        </Screen>
    );
};

export default CheckInReplyScreen;
