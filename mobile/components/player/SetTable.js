import { memo, useDeferredValue, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectBlock } from '../../src/store/player/selectors';
import { getAmountField } from '../../src/utils/setInput';
import Card from '../Card';
import SetRow from './SetRow';
import SetTableHeader from './SetTableHeader';

// More than fit on screen below the demonstration.
const FIRST_ROW_COUNT = 5;

/** Rows are keyed by their index, so a new block updates the mounted inputs instead of creating others. */
const SetRows = memo(({ blockIndex, startIndex = 0, endIndex, units }) => {
    const exerciseId = useSelector(state => selectBlock(state, blockIndex).exerciseId);
    const setCount = useSelector(state => selectBlock(state, blockIndex).sets.length);
    return [...Array(setCount).keys()]
        .slice(startIndex, endIndex)
        .map(setIndex => (
            <SetRow
                key={setIndex}
                blockIndex={blockIndex}
                setIndex={setIndex}
                exerciseId={exerciseId}
                units={units}
            />
        ));
});

/** The sets of one block. Each row subscribes to its own set, so logging one does not render the table. */
const SetTable = ({ blockIndex }) => {
    const units = useSelector(selectUnits);
    const hasLaterRows = useSelector(state => selectBlock(state, blockIndex).sets.length > FIRST_ROW_COUNT);
    const amountField = useSelector(state => getAmountField(selectBlock(state, blockIndex).target));
    // A new block shows its first rows at once, and the others right after.
    const laterBlockIndex = useDeferredValue(blockIndex, null);

    // A focused input would go on to edit the next block.
    useEffect(() => () => Keyboard.dismiss(), [blockIndex]);

    return (
        <Card isFlush>
            <SetTableHeader detailTitle="Previous" amountField={amountField} units={units} />
            <SetRows blockIndex={blockIndex} endIndex={FIRST_ROW_COUNT} units={units} />
            {hasLaterRows && laterBlockIndex !== null && (
                <SetRows blockIndex={laterBlockIndex} startIndex={FIRST_ROW_COUNT} units={units} />
            )}
        </Card>
    );
};

export default SetTable;
