import { useSelector } from 'react-redux';
import useRequestAction from '../../src/hooks/useRequestAction';
import useRefetchOnReturn from '../../src/hooks/useRefetchOnReturn';
import useMinuteClock from '../../src/hooks/useMinuteClock';
import useNotificationReceipt from '../../src/hooks/useNotificationReceipt';
import { selectUser } from '../../src/store/account/selectors';
import { useLogCommentsQuery, useRemoveLogCommentMutation } from '../../src/store/coaching/commentQueries';
import { selectIsRecordPending } from '../../src/store/writeQueue';
import { formatTimeAgo } from '../../src/utils/format';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import QueryContent from '../QueryContent';
import SectionHeader from '../SectionHeader';
import Skeleton from '../Skeleton';
import CommentComposer from './CommentComposer';
import CommentRow from './CommentRow';

const DELETE_QUESTION = {
    title: 'Delete your comment?',
    message: 'It disappears for both of you.',
    confirmLabel: 'Delete comment',
};

const CommentList = ({ comments, userId }) => {
    const now = useMinuteClock();
    const runAction = useRequestAction();
    const [removeComment] = useRemoveLogCommentMutation();
    const confirmDeletion = comment =>
        runAction({ confirmation: DELETE_QUESTION, sendRequest: () => removeComment(comment).unwrap() });
    return comments.map(comment => (
        <CommentRow
            key={comment.id}
            authorName={comment.authorName}
            detail={formatTimeAgo(comment.createdAt, now)}
            text={comment.text}
            action={
                comment.userId === userId && (
                    <IconButton
                        icon="trash-outline"
                        label="Delete your comment"
                        iconSize={18}
                        color="onSurfaceMuted"
                        onPress={() => confirmDeletion(comment)}
                    />
                )
            }
        />
    ));
};

/** The conversation of a client and their coach about one log. Without a coach it shows past comments only. */
const LogComments = ({ logId }) => {
    const user = useSelector(selectUser);
    const isLogPending = useSelector(state => selectIsRecordPending(state, logId));
    const query = useRefetchOnReturn(useLogCommentsQuery(logId, { skip: isLogPending }));
    useNotificationReceipt(query.isSuccess ? logId : null);

    const isCoach = user?.role === 'coach';
    const canComment = isCoach || Boolean(user?.coachId);
    if (!canComment && !query.currentData?.length) {
        return null;
    }

    const renderComments = comments => (
        <Card>
            <CommentList comments={comments} userId={user?.id} />
            {canComment && (
                <CommentComposer
                    logId={logId}
                    placeholder={isCoach ? 'Praise, a cue, a next step…' : `Ask or tell ${user.coachName}…`}
                />
            )}
        </Card>
    );

    return (
        <>
            <SectionHeader title="Comments" />
            {isLogPending ? (
                <Notice tone="neutral" icon="time-outline" message="You can comment once this has synced." />
            ) : (
                <QueryContent query={query} skeleton={<Skeleton rowCount={1} />}>
                    {renderComments}
                </QueryContent>
            )}
        </>
    );
};

export default LogComments;
