import { useDispatch } from 'react-redux';
import { refetchCommunities } from '../store/communities/queries';
import useRequestAction from './useRequestAction';

/** Like useRequestAction, and refetches the groups and feeds after a success. */
const useCommunityAction = () => {
    const dispatch = useDispatch();
    const runAction = useRequestAction();
    return ({ sendRequest, ...options }) =>
        runAction({
            ...options,
            sendRequest: () => sendRequest().then(() => dispatch(refetchCommunities())),
        });
};

export default useCommunityAction;
