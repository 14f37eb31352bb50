import { uploadMedia } from '../../api/media';
import { createPost, createPostComment } from '../../api/posts';

export const collections = [];

// Feeds are not among the user's records. They show queued posts and comments straight from the queue.
const leaveRecordsUnchanged = () => {};

export const writeTypes = {
    createPost: {
        send: createPost,
        apply: leaveRecordsUnchanged,
        describe: ({ text }) => text,
        correctionScreen: 'PostForm',
    },
    createImagePost: {
        sender: 'upload',
        send: async (post, { fileStore }) => {
            const { key } = await uploadMedia(post.file, fileStore);
            await createPost({ ...post, imageKey: key });
        },
        apply: leaveRecordsUnchanged,
        describe: ({ text }) => text || 'Photo post',
        cleanUp: ({ file }, { fileStore }) => fileStore.remove(file),
    },
    createPostComment: {
        send: createPostComment,
        apply: leaveRecordsUnchanged,
        describe: ({ text }) => text,
    },
};
