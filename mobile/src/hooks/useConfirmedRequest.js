import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

/**
 * Returns `runConfirmed(question, sendRequest)`, which asks a destructive `question` (see useConfirmation),
 * shows a failure in a snackbar, and resolves to whether the request was sent and succeeded.
 */
const useConfirmedRequest = () => {
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    return async (question, sendRequest) => {
        if (!(await askConfirmation({ isDestructive: true, ...question }))) {
            return false;
        }
        try {
            await sendRequest();
            return true;
        } catch (error) {
            showSnackbar(error.message);
            return false;
        }
    };
};

export default useConfirmedRequest;
