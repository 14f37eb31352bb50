import { BLOCK_ROUNDS_RANGE } from '@matside/domain/library';
import { MAX_SET_COUNT } from '@matside/domain/logs';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import useSessionChange from '../../src/hooks/useSessionChange';
import { setCuesMuted } from '../../src/store/player/actions';
import {
    selectActiveSetIndex,
    selectAreCuesMuted,
    selectBlock,
    selectBlockIndex,
    selectTimer,
    selectWorkoutSession,
} from '../../src/store/player/selectors';
import { addSet } from '../../src/store/player/sessionChanges';
import { countSessionSets } from '../../src/store/player/steps';
import { isRestTimer, isRunning } from '../../src/store/player/timer';
import { getSetNoun } from '../../src/utils/playerFormat';
import BottomSheet from '../BottomSheet';
import Card from '../Card';
import UserThemeProvider from '../UserThemeProvider';
import BlockListSheet from './BlockListSheet';
import SetTable from './SetTable';
import ToolbarButton from './ToolbarButton';

const selectOptions = state => {
    const session = selectWorkoutSession(state);
    const { format, sets } = selectBlock(state);
    const timer = selectTimer(state);
    return {
        format,
        hasVideo: Boolean(session.videoKey),
        isIntervalRunning: isRunning(timer) && !isRestTimer(timer),
        canAddSet:
            sets.length < BLOCK_ROUNDS_RANGE.max && countSessionSets(session).totalCount < MAX_SET_COUNT,
        canSwap: selectActiveSetIndex(state) !== -1,
        isMuted: selectAreCuesMuted(state),
    };
};

/** What the user can change about the workout in progress. A running interval timer hides it. */
const BlockActions = ({ isFollowingVideo, onToggleVideo }) => {
    const navigation = useNavigation();
    const store = useStore();
    const dispatch = useDispatch();
    const changeSession = useSessionChange();
    const options = useSelector(selectOptions, shallowEqual);
    const [isBlockListOpen, setIsBlockListOpen] = useState(false);
    const [editedBlockIndex, setEditedBlockIndex] = useState(null);
    const { format, isMuted } = options;
    const setNoun = getSetNoun(format);

    const actions = [
        options.canAddSet && { label: `Add a ${setNoun}`, icon: 'add', onPress: () => changeSession(addSet) },
        format !== 'sets' && {
            label: `Edit ${setNoun}s`,
            icon: 'create-outline',
            onPress: () => setEditedBlockIndex(selectBlockIndex(store.getState())),
        },
        options.canSwap && {
            label: 'Swap',
            icon: 'swap-horizontal',
            onPress: () => navigation.navigate('ExerciseSwap'),
        },
        { label: 'All exercises', icon: 'list', onPress: () => setIsBlockListOpen(true) },
        format === 'emom' && {
            label: 'How to',
            icon: 'information-circle-outline',
            onPress: () =>
                navigation.navigate('ExerciseDetail', {
                    exerciseId: selectBlock(store.getState()).exerciseId,
                }),
        },
        options.hasVideo && {
            label: isFollowingVideo ? 'Show exercise' : 'Follow along',
            icon: isFollowingVideo ? 'body-outline' : 'videocam-outline',
            onPress: onToggleVideo,
        },
        format === 'sets' && {
            label: isMuted ? 'Unmute' : 'Mute',
            icon: isMuted ? 'volume-mute-outline' : 'volume-high-outline',
            onPress: () => dispatch(setCuesMuted(!isMuted)),
        },
    ].filter(Boolean);

    if (options.isIntervalRunning) {
        return null;
    }
    return (
        <Card isFlush style={styles.toolbar}>
            {actions.map(action => (
                <ToolbarButton key={action.label} {...action} />
            ))}
            {/* A sheet's content has the user's theme, so its frame must not take an interval block's dark one. */}
            <UserThemeProvider>
                {isBlockListOpen && <BlockListSheet onClose={() => setIsBlockListOpen(false)} />}
                {editedBlockIndex !== null && (
                    <BottomSheet title="Reps, time and weight" onClose={() => setEditedBlockIndex(null)}>
                        <SetTable blockIndex={editedBlockIndex} />
                    </BottomSheet>
                )}
            </UserThemeProvider>
        </Card>
    );
};

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row' },
});

export default memo(BlockActions);
