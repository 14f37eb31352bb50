import { useSelector } from 'react-redux';
import useSessionChange from '../../src/hooks/useSessionChange';
import { selectWorkoutSession } from '../../src/store/player/selectors';
import { openBlock } from '../../src/store/player/sessionChanges';
import { countDoneSets } from '../../src/store/player/steps';
import { formatSessionBlock } from '../../src/utils/playerFormat';
import BottomSheet from '../BottomSheet';
import ExerciseThumbnail from '../library/ExerciseThumbnail';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Pill from '../Pill';

const BlockStatus = ({ block, isCurrent }) => {
    const doneCount = countDoneSets(block);
    if (doneCount === block.sets.length) {
        return <Pill label="Done" icon="checkmark" tone="success" />;
    }
    if (block.isSkipped) {
        return <Pill label="Skipped" />;
    }
    if (isCurrent) {
        return <Pill label="Now" tone="primary" />;
    }
    return doneCount > 0 ? <Pill label={`${doneCount} of ${block.sets.length}`} /> : null;
};

/** Opens any block of the workout in progress, to do it out of order or to correct it. */
const BlockListSheet = ({ onClose }) => {
    const changeSession = useSessionChange();
    const session = useSelector(selectWorkoutSession);

    const handleSelect = blockIndex => {
        onClose();
        changeSession(openBlock, { blockIndex });
    };

    return (
        <BottomSheet title="All exercises" onClose={onClose}>
            <ListCard>
                {session.blocks.map((block, index) => (
                    <ListRow
                        key={index}
                        title={block.exerciseName}
                        subtitle={formatSessionBlock(block)}
                        leading={<ExerciseThumbnail exerciseId={block.exerciseId} />}
                        trailing={<BlockStatus block={block} isCurrent={index === session.blockIndex} />}
                        hasChevron={false}
                        onPress={() => handleSelect(index)}
                    />
                ))}
            </ListCard>
        </BottomSheet>
    );
};

export default BlockListSheet;
