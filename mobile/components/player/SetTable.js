import { useSelector } from 'react-redux';
import { selectUnits } from '../../src/store/account/selectors';
import { selectBlock } from '../../src/store/player/selectors';
import { getAmountField } from '../../src/utils/setInput';
import Card from '../Card';
import SetRow from './SetRow';
import SetTableHeader from './SetTableHeader';

/** The sets of one block. Each row subscribes to its own set, so logging one does not render the table. */
const SetTable = ({ blockIndex }) => {
    const units = useSelector(selectUnits);
    const exerciseId = useSelector(state => selectBlock(state, blockIndex).exerciseId);
    const setCount = useSelector(state => selectBlock(state, blockIndex).sets.length);
    const amountField = useSelector(state => getAmountField(selectBlock(state, blockIndex).target));
    return (
        <Card isFlush>
            <SetTableHeader detailTitle="Previous" amountField={amountField} units={units} />
            {Array.from({ length: setCount }, (_, setIndex) => (
                <SetRow
                    key={`${blockIndex}:${exerciseId}:${setIndex}`}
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
