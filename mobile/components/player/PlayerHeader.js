import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useClockSeconds from '../../src/hooks/useClockSeconds';
import useDiscardWorkout from '../../src/hooks/useDiscardWorkout';
import { selectWorkoutSession } from '../../src/store/player/selectors';
import { readStopwatch } from '../../src/store/player/workoutSession';
import { spacing } from '../../src/theme';
import { formatDuration } from '../../src/utils/format';
import ActionSheet from '../ActionSheet';
import AppText from '../AppText';
import LinkButton from '../LinkButton';
import StackHeader from '../StackHeader';
import UserThemeProvider from '../UserThemeProvider';

const ElapsedTime = () => {
    const stopwatch = useSelector(state => selectWorkoutSession(state).stopwatch);
    const seconds = useClockSeconds(now => Math.floor(readStopwatch(stopwatch, now) / 1000));
    return (
        <AppText variant="small" color="onSurfaceMuted" maxFontSizeMultiplier={1.4} style={styles.time}>
            {formatDuration(seconds).padStart(5, '0')}
        </AppText>
    );
};

const PlayerHeader = ({ onFinish }) => {
    const navigation = useNavigation();
    const discardWorkout = useDiscardWorkout();
    const title = useSelector(state => selectWorkoutSession(state).log.title);
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const actions = [
        {
            label: 'Finish later',
            description: 'Your sets are kept. Resume from Today.',
            icon: 'time-outline',
            onPress: () => navigation.popToTop(),
        },
        {
            label: 'Discard workout',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: async () => (await discardWorkout()) && navigation.goBack(),
        },
    ];

    return (
        <>
            <StackHeader
                title={title}
                subtitle={<ElapsedTime />}
                backIcon="close"
                backLabel="Leave workout"
                onBack={() => setIsMenuOpen(true)}
                trailing={<LinkButton label="Finish" onPress={onFinish} style={styles.finish} />}
            />
            {isMenuOpen && (
                <UserThemeProvider>
                    <ActionSheet
                        title="Leave this workout?"
                        actions={actions}
                        onClose={() => setIsMenuOpen(false)}
                    />
                </UserThemeProvider>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    time: { fontVariant: ['tabular-nums'] },
    finish: { marginHorizontal: 0, marginVertical: 0, paddingHorizontal: spacing.sm },
});

export default memo(PlayerHeader);
