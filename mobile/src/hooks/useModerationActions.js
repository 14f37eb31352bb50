import { useSelector } from 'react-redux';
import { blockMember } from '../api/communities';
import { deleteContent, reportContent, restoreContent } from '../api/posts';
import { selectUser } from '../store/account/selectors';
import { getContentNoun } from '../utils/communityFormat';
import { capitalizeFirst } from '../utils/format';
import useCommunityAction from './useCommunityAction';

/**
 * Returns the ActionSheet actions `restore`, `report`, `block` and `remove` for a post or comment.
 * One that the user may not take is false. `onGone` runs when the content is no longer shown to the user.
 */
const useModerationActions = (content, onGone) => {
    const user = useSelector(selectUser);
    const runAction = useCommunityAction();
    const noun = getContentNoun(content);
    const isOwn = content.authorId === user?.id;
    const isCoach = user?.role === 'coach';
    const restoreVerb = content.hidden ? 'Restore' : 'Keep';
    const removeVerb = isOwn ? 'Delete' : 'Remove';

    const runHidingAction = async action => (await runAction(action)) && onGone?.();

    const restore = {
        verb: restoreVerb,
        label: `${restoreVerb} ${noun}`,
        description: 'Dismisses its reports',
        icon: 'checkmark-circle-outline',
        onPress: () =>
            runAction({
                sendRequest: () => restoreContent(content),
                successMessage: `Members can see this ${noun}`,
            }),
    };
    const report = {
        label: `Report ${noun}`,
        description: 'Your coach will review it',
        icon: 'flag-outline',
        onPress: () =>
            runAction({
                confirmation: {
                    title: `Report this ${noun}?`,
                    message: `Your coach will review it. ${content.authorName} won’t see who reported it.`,
                    confirmLabel: 'Report',
                },
                sendRequest: () => reportContent(content),
                successMessage: 'Thanks. Your coach will take a look.',
            }),
    };
    const block = {
        label: `Block ${content.authorName}`,
        description: 'Hides their posts and comments',
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () =>
            runHidingAction({
                confirmation: {
                    title: `Block ${content.authorName}?`,
                    message: 'You won’t see each other’s posts or comments. You can undo this in Settings.',
                    confirmLabel: 'Block',
                },
                sendRequest: () => blockMember(content.authorId),
                successMessage: `${content.authorName} is blocked`,
            }),
    };
    const remove = {
        verb: removeVerb,
        label: `${removeVerb} ${noun}`,
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () =>
            runHidingAction({
                confirmation: {
                    title: `${removeVerb} this ${noun}?`,
                    message: 'It disappears for everyone and can’t be brought back.',
                    confirmLabel: removeVerb,
                },
                sendRequest: () => deleteContent(content),
                successMessage: `${capitalizeFirst(noun)} ${isOwn ? 'deleted' : 'removed'}`,
            }),
    };

    return {
        restore: isCoach && (content.hidden || content.reportCount > 0) && restore,
        report: !isCoach && !isOwn && !content.isReported && report,
        block: !isCoach && !isOwn && !content.isByCoach && block,
        remove: (isCoach || isOwn) && remove,
    };
};

export default useModerationActions;
