import { checkCode } from '@matside/domain/accounts';
import { useDispatch } from 'react-redux';
import { connectCoach } from '../../src/api/me';
import useCoachConsent from '../../src/hooks/useCoachConsent';
import useFormState from '../../src/hooks/useFormState';
import useSnackbar from '../../src/hooks/useSnackbar';
import { receiveUser } from '../../src/store/account/actions';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import CodeField from '../CodeField';
import Notice from '../Notice';

const ConnectCoachSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const askCoachConsent = useCoachConsent();
    const showSnackbar = useSnackbar();
    const form = useFormState({
        initialValues: { connectCode: '' },
        validate: ({ connectCode }) => ({ connectCode: checkCode(connectCode) }),
        onSubmit: async ({ connectCode }) => {
            if (await askCoachConsent(connectCode)) {
                const user = await connectCoach(connectCode);
                await dispatch(receiveUser(user));
                onClose();
                showSnackbar(`${user.coachName} is now your coach`);
            }
        },
    });

    return (
        <BottomSheet title="Connect with a coach" onClose={onClose}>
            <CodeField
                label="Your coach’s connect code"
                hint="Your coach finds it in their Matside app."
                onSubmitEditing={form.submit}
                {...form.getFieldProps('connectCode')}
            />
            <Notice message={form.formError} />
            <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submit} />
        </BottomSheet>
    );
};

export default ConnectCoachSheet;
