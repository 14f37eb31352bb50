import { v4 as generateUuid } from 'uuid';
import { createCommunity, updateCommunity } from '../../api/communities';
import { setDeviceValue } from '../deviceValues';
import { queueWrite } from '../writeActions';
import { refetchCommunities } from './queries';
import { SELECTED_COMMUNITY_KEY } from './selectors';

/** Chooses the feed that the Community tab shows. */
export const showCommunity = id => setDeviceValue(SELECTED_COMMUNITY_KEY, id);

export const queuePost =
    (communityId, { text, file }, options) =>
    async (dispatch, _getState, { services }) => {
        const post = { id: generateUuid(), communityId, text };
        await dispatch(
            file
                ? queueWrite(
                      'createImagePost',
                      { ...post, file: await services.fileStore.persist(file) },
                      options,
                  )
                : queueWrite('createPost', post, options),
        );
    };

export const queuePostComment = (postId, text) =>
    queueWrite('createPostComment', { id: generateUuid(), postId, text });

export const saveCommunity = (community, isNew) => async dispatch => {
    await (isNew ? createCommunity(community) : updateCommunity(community));
    dispatch(showCommunity(community.id));
    dispatch(refetchCommunities());
};
