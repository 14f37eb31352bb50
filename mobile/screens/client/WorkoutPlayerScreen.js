import { useLayoutEffect } from 'react';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import WorkoutPlayer from '../../components/player/WorkoutPlayer';
import Screen from '../../components/Screen';
import useStoreCopy from '../../src/hooks/useStoreCopy';
import useTimerCues from '../../src/hooks/useTimerCues';
import { selectWorkoutSession } from '../../src/store/player/selectors';

const selectHasSession = state => selectWorkoutSession(state) !== null;

const PlayerContent = () => (useSelector(selectHasSession) ? <WorkoutPlayer /> : <Screen />);

/** Finishing or discarding ends the session before this screen has slid away, so it keeps the last state with one. */
const WorkoutPlayerScreen = () => {
    const { store, copy, updateCopy } = useStoreCopy();
    useTimerCues();

    useLayoutEffect(() => {
        const followSession = () => selectHasSession(store.getState()) && updateCopy();
        followSession();
        return store.subscribe(followSession);
    }, [store, updateCopy]);

    return (
        <StoreProvider store={copy}>
            <PlayerContent />
        </StoreProvider>
    );
};

export default WorkoutPlayerScreen;
