import { checkEmail } from '@matside/domain/accounts';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout';
import AuthPrompt from '../../components/auth/AuthPrompt';
import EmailField from '../../components/auth/EmailField';
import Button from '../../components/Button';
import LinkButton from '../../components/LinkButton';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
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
            <PasswordField
                ref={passwordRef}
                onSubmitEditing={form.submit}
                {...form.getFieldProps('password')}
            />
            <LinkButton
                label="Forgot password?"
                onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
                style={styles.resetLink}
            />
            <Notice message={form.formError} action={{ label: 'Retry', onPress: form.submit }} />
            <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
            <AuthPrompt
                question="New to Matside?"
                label="Create an account"
                onPress={() => navigation.navigate('CreateAccount')}
            />
        </AuthLayout>
    );
};

const styles = StyleSheet.create({
    resetLink: { alignSelf: 'flex-end' },
});

export default SignInScreen;
