import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useConfirmation from './useConfirmation';

export const DISCARD_QUESTION = {
    title: 'Discard your changes?',
    message: 'What you changed here hasn’t been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

/**
 * Asks before the user leaves a screen while `hasUnsavedChanges`.
 * Returns `leave(navigate)`, which skips the question: call it after saving. It goes back by default.
 */
const useLeaveGuard = hasUnsavedChanges => {
    const navigation = useNavigation();
    const askConfirmation = useConfirmation();
    const isSavedRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const mayLeave = isSavedRef.current || (await askConfirmation(DISCARD_QUESTION));
        if (mayLeave) {
            navigation.dispatch(data.action);
        }
    });

    return (navigate = navigation.goBack) => {
        isSavedRef.current = true;
        navigate();
    };
};

export default useLeaveGuard;
