import { useServices } from '../../src/services/context';
import Notice from '../Notice';

/** Says why a source did not link or sync; its action opens the health store. */
const SourceProblem = ({ problem: { message, actionLabel } }) => {
    const { healthSource } = useServices();
    const action = actionLabel && { label: actionLabel, onPress: () => healthSource.openSettings() };
    return <Notice tone="warning" message={message} action={action} />;
};

export default SourceProblem;
