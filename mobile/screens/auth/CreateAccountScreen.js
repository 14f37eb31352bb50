import { PASSWORD_LENGTH, validateNewCredentials } from '@matside/domain/accounts';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import EmailField from '../../components/auth/EmailField';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import useFormState from '../../src/hooks/useFormState';
import { signUp } from '../../src/store/sessionActions';

const CreateAccountScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const passwordRef = useRef(null);
    const form = useFormState({
        initialValues: { email: '', password: '' },
        validate: validateNewCredentials,
        onSubmit: credentials => dispatch(signUp(credentials)),
    });

    return (
        <AuthLayout title="Create your account">
            <EmailField nextRef={passwordRef} {...form.getFieldProps('email')} />
            <PasswordField
                ref={passwordRef}
                isNew
                hint={`At least ${PASSWORD_LENGTH.min} characters`}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('password')}
            />
            <Notice message={form.formError} action={{ label: 'Retry', onPress: form.submit }} />
            <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submit} />
            <AuthPrompt
                question="Already have an account?"
                label="Sign in"
                onPress={() => navigation.goBack()}
            />
        </AuthLayout>
    );
};

export default CreateAccountScreen;
