import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useFinishWorkout from '../../src/hooks/useFinishWorkout';
import useSessionChange from '../../src/hooks/useSessionChange';
import { useServices } from '../../src/services/context';
import { selectBlock, selectBlockIndex, selectWorkoutSession } from '../../src/store/player/selectors';
import { resumeSession, suspendSession } from '../../src/store/player/sessionChanges';
import { AppThemeContext, themes, useAppTheme } from '../../src/theme';
import Screen from '../Screen';
import BlockActions from './BlockActions';
import BlockHeading from './BlockHeading';
import BlockProgress from './BlockProgress';
import IntervalTimer from './IntervalTimer';
import PlayerFooter from './PlayerFooter';
import PlayerHeader from './PlayerHeader';
import PlayerMedia from './PlayerMedia';
import RevealingScrollView from './RevealingScrollView';
import SetTable from './SetTable';

/** Plays the workout in progress. It renders again only when the block changes; its parts subscribe themselves. */
const WorkoutPlayer = () => {
    const navigation = useNavigation();
    const theme = useAppTheme();
    const { screenWakeLock } = useServices();
    const changeSession = useSessionChange();
    const finishWorkout = useFinishWorkout();
    const blockIndex = useSelector(selectBlockIndex);
    const isInterval = useSelector(state => selectBlock(state).format !== 'sets');
    const videoKey = useSelector(state => selectWorkoutSession(state).videoKey);
    const [isFollowingVideo, setIsFollowingVideo] = useState(false);
    const toggleVideo = useCallback(() => setIsFollowingVideo(wasFollowing => !wasFollowing), []);

    useEffect(() => {
        changeSession(resumeSession);
        return navigation.addListener('beforeRemove', () => changeSession(suspendSession));
    }, [navigation, changeSession]);

    useEffect(() => {
        screenWakeLock.acquire();
        return () => screenWakeLock.release();
    }, [screenWakeLock]);

    return (
        <AppThemeContext value={isInterval ? themes.dark : theme}>
            <Screen>
                <PlayerHeader onFinish={finishWorkout} />
                <BlockProgress />
                <RevealingScrollView
                    contentKey={`${blockIndex}:${isFollowingVideo}`}
                    renderHeader={isOffScreen => (
                        <PlayerMedia
                            videoKey={isFollowingVideo ? videoKey : null}
                            isInterval={isInterval}
                            isOffScreen={isOffScreen}
                        />
                    )}
                >
                    <BlockHeading />
                    {isInterval ? <IntervalTimer /> : <SetTable blockIndex={blockIndex} />}
                    <BlockActions isFollowingVideo={isFollowingVideo} onToggleVideo={toggleVideo} />
                </RevealingScrollView>
                <PlayerFooter isInterval={isInterval} onFinish={finishWorkout} />
            </Screen>
        </AppThemeContext>
    );
};

export default WorkoutPlayer;
