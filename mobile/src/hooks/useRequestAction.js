import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

/**
 * Returns `runAction({ confirmation, sendRequest, successMessage })` for a change that needs the network.
 * It asks first if there is a `confirmation` (see useConfirmation), shows `successMessage` or the error in a
 * snackbar, and resolves to whether the request was sent and succeeded.
 */
const useRequestAction = () => {
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();

    return async ({ confirmation, sendRequest, successMessage }) => {
        if (confirmation && !(await askConfirmation({ isDestructive: true, ...confirmation }))) {
            return false;
        }
        try {
            await sendRequest();
        } catch (error) {
            showSnackbar(error.message);
            return false;
        }
        if (successMessage) {
            showSnackbar(successMessage);
        }
        return true;
    };
};

export default useRequestAction;
