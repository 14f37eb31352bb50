import { PASSWORD_LENGTH, validateNewCredentials } from '@matside/domain/accounts';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import AuthSubmitButton from '../../components/auth/AuthSubmitButton';
import EmailField from '../../components/auth/EmailField';
import LegalLinks from '../../components/auth/LegalLinks';
import MaskedTextField from '../../components/MaskedTextField';
import useFormState from '../../src/hooks/useFormState';
import { signUp } from '../../src/store/sessionActions';

const CreateAccountScreen = ({ navigation, route }) => {
    const dispatch = useDispatch();
    const passwordRef = useRef(null);
    const form = useFormState({
        initialValues: { email: route.params.email, password: '' },
        validate: validateNewCredentials,
        onSubmit: credentials => dispatch(signUp(credentials)),
    });

    return (
        <AuthLayout title="Create your account">
            <EmailField nextRef={passwordRef} {...form.getFieldProps('email')} />
            <MaskedTextField
                ref={passwordRef}
                isNew
                hint={`At least ${PASSWORD_LENGTH.min} characters`}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('password')}
            />
            <AuthSubmitButton form={form} label="Create account" />
            <AuthPrompt
                question="Already have an account?"
                label="Sign in"
                onPress={() => navigation.goBack()}
            />
            <LegalLinks />
        </AuthLayout>
    );
};

export default CreateAccountScreen;
