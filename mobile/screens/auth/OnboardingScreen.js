import { checkCode, validateProfile } from '@matside/domain/accounts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import AppText from '../../components/AppText';
import InviteCodeField, { checkInviteCode } from '../../components/auth/InviteCodeField';
import LogoTile from '../../components/auth/LogoTile';
import UnitsField from '../../components/auth/UnitsField';
import Button from '../../components/Button';
import CodeField from '../../components/CodeField';
import IconTile from '../../components/IconTile';
import LinkButton from '../../components/LinkButton';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import TextField from '../../components/TextField';
import useCoachConsent from '../../src/hooks/useCoachConsent';
import useFormState from '../../src/hooks/useFormState';
import { finishOnboarding } from '../../src/store/account/actions';
import { signOut } from '../../src/store/sessionActions';
import { spacing } from '../../src/theme';

const ROLE_SWITCHES = {
    client: {
        title: 'I’m a coach',
        subtitle: 'Enter your invite code',
        icon: 'ribbon-outline',
        nextRole: 'coach',
    },
    coach: {
        title: 'I’m here to train',
        subtitle: 'Continue as a client',
        icon: 'barbell-outline',
        nextRole: 'client',
    },
};

const OnboardingScreen = () => {
    const dispatch = useDispatch();
    const askCoachConsent = useCoachConsent();
    const [role, setRole] = useState('client');
    const { icon, nextRole, ...roleSwitchText } = ROLE_SWITCHES[role];

    const form = useFormState({
        initialValues: { displayName: '', units: 'metric', connectCode: '', inviteCode: '' },
        parse: ({ connectCode, inviteCode, ...profile }) => ({
            ...profile,
            ...(role === 'coach' ? { inviteCode } : { connectCode }),
        }),
        validate: profile => ({
            ...validateProfile(profile),
            connectCode: profile.connectCode && checkCode(profile.connectCode),
            inviteCode: role === 'coach' && checkInviteCode(profile.inviteCode),
        }),
        onSubmit: async profile => {
            if (!profile.connectCode || (await askCoachConsent(profile.connectCode))) {
                await dispatch(finishOnboarding(profile));
            }
        },
    });

    return (
        <Screen>
            <ScreenScrollView contentStyle={styles.content}>
                <Row isSpread>
                    <LogoTile />
                    <LinkButton
                        label="Sign out"
                        color="onSurfaceVariant"
                        onPress={() => dispatch(signOut())}
                    />
                </Row>
                <View style={styles.titles}>
                    <AppText role="heading" variant="display">
                        Let’s set you up
                    </AppText>
                    <AppText color="onSurfaceVariant">Three quick things and you’re in.</AppText>
                </View>
                <TextField
                    label="What should we call you?"
                    autoComplete="given-name"
                    autoCapitalize="words"
                    enterKeyHint="done"
                    {...form.getFieldProps('displayName')}
                />
                <UnitsField {...form.getFieldProps('units')} />
                {role === 'coach' ? (
                    <InviteCodeField onSubmitEditing={form.submit} {...form.getFieldProps('inviteCode')} />
                ) : (
                    <CodeField
                        label="Your coach’s connect code"
                        isOptional
                        onSubmitEditing={form.submit}
                        hint="No code yet? You can still browse plans."
                        {...form.getFieldProps('connectCode')}
                    />
                )}
                <ListCard>
                    <ListRow
                        {...roleSwitchText}
                        leading={<IconTile icon={icon} tone="accent" />}
                        onPress={() => setRole(nextRole)}
                    />
                </ListCard>
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Continue" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.xxl, paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
    titles: { gap: spacing.sm },
});

export default OnboardingScreen;
