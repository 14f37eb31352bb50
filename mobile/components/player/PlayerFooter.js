import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import useSessionChange from '../../src/hooks/useSessionChange';
import { selectActiveSetIndex, selectIsComplete, selectTimer } from '../../src/store/player/selectors';
import { skipBlock } from '../../src/store/player/sessionChanges';
import { spacing } from '../../src/theme';
import Button from '../Button';
import IntervalControls from './IntervalControls';
import RestTimer from './RestTimer';

/** The fixed bottom of the player: the timer's controls, the rest timer, or the way forward. */
const PlayerFooter = ({ isInterval, onFinish }) => {
    const { bottom } = useSafeAreaInsets();
    const changeSession = useSessionChange();
    const timer = useSelector(selectTimer);
    const isComplete = useSelector(selectIsComplete);
    const isBlockDone = useSelector(state => selectActiveSetIndex(state) === -1);

    const renderContent = () => {
        if (isComplete) {
            return <Button label="Finish workout" icon="checkmark" onPress={onFinish} />;
        }
        if (isBlockDone) {
            return <Button label="Next exercise" onPress={() => changeSession(skipBlock)} />;
        }
        return isInterval ? <IntervalControls timer={timer} /> : timer && <RestTimer timer={timer} />;
    };

    const content = renderContent();
    return (
        content && (
            <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>{content}</View>
        )
    );
};

const styles = StyleSheet.create({
    footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});

export default PlayerFooter;
