import { lookUpCoach } from '../api/me';
import useConfirmation from './useConfirmation';

/** Returns `askCoachConsent(connectCode)`: it names the coach and what they will see, and resolves to the answer. */
const useCoachConsent = () => {
    const askConfirmation = useConfirmation();
    return async connectCode => {
        const { displayName } = await lookUpCoach(connectCode);
        return askConfirmation({
            title: `Connect with ${displayName}?`,
            message:
                `${displayName} will see your workouts, meals, habits, goals, measurements and the health data ` +
                'you import. Progress photos stay private unless you share them. You can disconnect at any time.',
            confirmLabel: 'Connect',
        });
    };
};

export default useCoachConsent;
