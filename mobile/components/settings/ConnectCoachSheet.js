import { checkCode } from '@matside/domain/accounts';
import { useDispatch } from 'react-redux';
import { connectCoach } from '../../src/api/me';
import useCoachConsent from '../../src/hooks/useCoachConsent';
import useFormState from '../../src/hooks/useFormState';
import { receiveUser } from '../../src/store/account/actions';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import CodeField from '../CodeField';
import Notice from '../Notice';

const ConnectCoachSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const askCoachConsent = useCoachConsent();
    const form = useFormState({
        initialValues: { connectCode: '' },
        validate: ({ connectCode }) => ({ connectCode: checkCode(connectCode) }),
        onSubmit: async ({ connectCode }) => {
            if (await askCoachConsent(connectCode)) {
                await dispatch(receiveUser(await connectCoach(connectCode)));
                onClose();
            }
        },
    });

    return (
        <BottomSheet title="Connect with a coach" onClose={onClose}>
            <CodeField
                label="Your coach’s connect code"
                onSubmitEditing={form.submit}
                {...form.getFieldProps('connectCode')}
            />
            <Notice message={form.formError} />
            <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submit} />
        </BottomSheet>
    );
};

export default ConnectCoachSheet;
