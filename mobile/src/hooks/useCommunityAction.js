import { useDispatch } from 'react-redux';
import { refetchCommunities } from '../store/communities/queries';
import useConfirmation from './useConfirmation';
import useSnackbar from './useSnackbar';

/**
 * Returns `runAction({ confirmation, sendRequest, successMessage })` for a change that needs the network.
 * It asks first if there is a `confirmation`, tells the user the outcome, and resolves to whether it succeeded.
 */
const useCommunityAction = () => {
    const dispatch = useDispatch();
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
        dispatch(refetchCommunities());
        showSnackbar(successMessage);
        return true;
    };
};

export default useCommunityAction;
