import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectBlock } from '../../src/store/player/selectors';
import { getAmountField } from '../../src/utils/setInput';
import Card from '../Card';
import SetRow from './SetRow';
import SetTableHeader from './SetTableHeader';

// More than fit on screen below the demonstration.
const INITIAL_ROW_COUNT = 5;

/** The sets of one block. Each row subscribes to its own set, so logging one does not render the table. */
const SetTable = ({ blockIndex }) => {
    const units = useSelector(selectUnits);
    const exerciseId = useSelector(state => selectBlock(state, blockIndex).exerciseId);
    const setCount = useSelector(state => selectBlock(state, blockIndex).sets.length);
    const amountField = useSelector(state => getAmountField(selectBlock(state, blockIndex).target));
    // A new block shows its first rows at once, and the others right after.
    const blockKey = `${blockIndex}:${exerciseId}`;
    const isNewBlock = useDeferredValue(blockKey, null) !== blockKey;
    const rowCount = isNewBlock ? Math.min(setCount, INITIAL_ROW_COUNT) : setCount;
    return (
        <Card isFlush>
            <SetTableHeader detailTitle="Previous" amountField={amountField} units={units} />
            {Array.from({ length: rowCount }, (_, setIndex) => (
                <SetRow
                    key={`${blockKey}:${setIndex}`}
                    blockIndex={blockIndex}
                    setIndex={setIndex}
                    exerciseId={exerciseId}
                    units={units}
                />
            ))}
        </Card>
    );
};

export default SetTable;
