import { checkEmail } from '@matside/domain/accounts';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import AuthSubmitButton from '../../components/auth/AuthSubmitButton';
import EmailField from '../../components/auth/EmailField';
import LinkButton from '../../components/LinkButton';
import Notice from '../../components/Notice';
import MaskedTextField from '../../components/MaskedTextField';
import useFormState from '../../src/hooks/useFormState';
import { selectSession } from '../../src/store/session';
import { signIn } from '../../src/store/sessionActions';

const SignInScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const { hasExpired } = useSelector(selectSession);
    const passwordRef = useRef(null);
    const form = useFormState({
        initialValues: { email: '', password: '' },
        validate: ({ email, password }) => ({
            email: checkEmail(email),
            password: !password && 'Enter your password',
        }),
        onSubmit: credentials => dispatch(signIn(credentials)),
    });

    return (
        <AuthLayout title="Welcome back">
            {hasExpired && (
                <Notice
                    tone="accent"
                    icon="time-outline"
                    message="Please sign in again. Anything you logged is still on this phone."
                />
            )}
            <EmailField nextRef={passwordRef} {...form.getFieldProps('email')} />
            <MaskedTextField
                ref={passwordRef}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('password')}
            />
            <LinkButton
                label="Forgot password?"
                onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
                style={styles.resetLink}
            />
            <AuthSubmitButton form={form} label="Sign in" />
            <AuthPrompt
                question="New to Matside?"
                label="Create an account"
                onPress={() => navigation.navigate('CreateAccount', { email: form.values.email })}
            />
        </AuthLayout>
    );
};

const styles = StyleSheet.create({
    resetLink: { alignSelf: 'flex-end' },
});

export default SignInScreen;
