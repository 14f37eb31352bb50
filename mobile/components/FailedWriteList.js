import { shallowEqual, useSelector } from 'react-redux';
import { selectFailedWrites } from '../src/store/writeQueue';
import FailedWriteCard from './FailedWriteCard';

/** The rejected writes: all of them, or those whose type is in `types`. */
const FailedWriteList = ({ types }) =>
    useSelector(selectFailedWrites, shallowEqual)
        .filter(write => !types || types.includes(write.type))
        .map(write => <FailedWriteCard key={write.id} write={write} />);

export default FailedWriteList;
