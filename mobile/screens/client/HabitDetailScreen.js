import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import HabitActions from '../../components/habits/HabitActions';
import HabitHistory from '../../components/habits/HabitHistory';
import LinkButton from '../../components/LinkButton';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useRefresh from '../../src/hooks/useRefresh';
import { selectHabitById } from '../../src/store/habits/selectors';

const HabitDetailScreen = ({ navigation, route }) => {
    const { habitId } = route.params;
    const habit = useSelector(state => selectHabitById(state, habitId));
    const refresh = useRefresh();
    return (
        <Screen>
            <StackHeader
                title="Habit"
                trailing={
                    habit && (
                        <LinkButton
                            label="Edit"
                            onPress={() => navigation.navigate('HabitForm', { habitId })}
                            style={styles.edit}
                        />
                    )
                }
            />
            <ScreenScrollView refresh={refresh}>
                <OfflineBanner />
                {habit ? (
                    <>
                        <HabitHistory habit={habit} />
                        <HabitActions habit={habit} onLeave={navigation.goBack} />
                    </>
                ) : (
                    <EmptyState
                        icon="flame-outline"
                        title="This habit was deleted"
                        message="Go back to see your other habits."
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    edit: { marginHorizontal: 0 },
});

export default HabitDetailScreen;
