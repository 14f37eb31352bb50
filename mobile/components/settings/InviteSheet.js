import { useDispatch } from 'react-redux';
import { redeemInvite } from '../../src/api/me';
import useFormState from '../../src/hooks/useFormState';
import { receiveUser } from '../../src/store/account/actions';
import AppText from '../AppText';
import InviteCodeField, { checkInviteCode } from '../auth/InviteCodeField';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';

const InviteSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const form = useFormState({
        initialValues: { inviteCode: '' },
        validate: ({ inviteCode }) => ({ inviteCode: checkInviteCode(inviteCode) }),
        onSubmit: async ({ inviteCode }) => dispatch(receiveUser(await redeemInvite(inviteCode))),
    });

    return (
        <BottomSheet title="Become a coach" onClose={onClose}>
            <AppText color="onSurfaceVariant">
                A coach account builds plans and follows clients. It has no training screens of its own, and
                you can’t switch back.
            </AppText>
            <InviteCodeField onSubmitEditing={form.submit} {...form.getFieldProps('inviteCode')} />
            <Notice message={form.formError} />
            <Button label="Use invite code" isLoading={form.isSubmitting} onPress={form.submit} />
        </BottomSheet>
    );
};

export default InviteSheet;
