import { randomUUID } from 'node:crypto';
import {
    AUTHORING_COACH,
    NOBODY,
    OWN_COACH,
    OWNER,
    OWNER_AND_AUTHORING_COACH,
    OWNER_AND_COACH,
    SIGNED_IN,
} from '../callers.js';
import { buildCreateCases, buildDeleteCase, buildRecordCase, buildSelfCase } from '../caseBuilders.js';

const MESSAGE = ['thread', 'message'];
const POST = ['community', 'post'];
const POST_COMMENT = [...POST, 'postComment'];
const PARTICIPANTS = OWNER_AND_AUTHORING_COACH;

const buildThreadEvent = ({ thread }) => ({ threadId: thread.id });
const buildMessage = (thread, fields) => ({
    threadId: thread.id,
    clientId: randomUUID(),
    text: 'Hi',
    ...fields,
});
const buildText = fields => ({ id: randomUUID(), text: 'Hello', ...fields });
const buildCommunity = ({ owner }) => ({ id: randomUUID(), name: 'Runners', memberIds: [owner.id] });

const buildAttachmentCases = (field, fixtureName) =>
    [
        { name: `with the owner's ${field}`, allowed: OWNER, threadName: 'thread' },
        { name: `with the owner's ${field} in another thread`, allowed: NOBODY, threadName: 'otherThread' },
    ].map(({ threadName, ...fields }) => ({
        ...fields,
        fixtures: [threadName, fixtureName],
        body: ({ [threadName]: thread, [fixtureName]: record }) =>
            buildMessage(thread, { [field]: record.id ?? record }),
    }));

// A thread stays readable after its members have disconnected.
const chatCases = {
    listThreads: [
        { allowed: AUTHORING_COACH, isolated: SIGNED_IN, fixtures: ['extraClient'] },
        { name: 'with a message', allowed: PARTICIPANTS, isolated: SIGNED_IN, fixtures: MESSAGE },
    ],
    listMessages: { allowed: PARTICIPANTS, fixtures: MESSAGE, pathId: 'thread' },
    'thread:join': { allowed: PARTICIPANTS, fixtures: MESSAGE, body: buildThreadEvent },
    'message:read': { allowed: PARTICIPANTS, fixtures: MESSAGE, body: buildThreadEvent },
    typing: { allowed: OWNER_AND_COACH, fixtures: ['thread'], body: buildThreadEvent },
    'message:send': [
        { allowed: OWNER_AND_COACH, fixtures: ['thread'], body: ({ thread }) => buildMessage(thread) },
        ...buildAttachmentCases('imageKey', 'imageKey'),
        ...buildAttachmentCases('logId', 'log'),
    ],
};

const communityCases = {
    listCommunities: { allowed: PARTICIPANTS, isolated: SIGNED_IN, fixtures: ['community'] },
    createCommunity: buildCreateCases(
        { allowed: OWN_COACH, body: buildCommunity },
        ['community'],
        AUTHORING_COACH,
    ),
    updateCommunity: [
        buildRecordCase(OWN_COACH, ['community'], { body: buildCommunity }),
        buildRecordCase(NOBODY, ['otherCommunity'], {
            name: 'of another coach with the owner as a member',
            body: buildCommunity,
        }),
    ],
    deleteCommunity: buildDeleteCase(AUTHORING_COACH, ['community']),
    joinCommunity: [
        buildRecordCase(['owner', 'otherClient'], ['openCommunity'], { name: 'that is open' }),
        buildRecordCase(OWNER, ['community'], { name: 'that is closed' }),
        buildRecordCase(NOBODY, ['otherCommunity'], { name: 'of another coach' }),
    ],
    leaveCommunity: buildDeleteCase(OWNER, ['community']),
    listBlockedMembers: buildSelfCase({ fixtures: ['blockedMember'] }),
    blockMember: [
        { allowed: OWNER, fixtures: ['sharedCommunity'], pathId: 'otherClient' },
        { name: 'of no common community', allowed: NOBODY, fixtures: ['community'], pathId: 'owner' },
    ],
    unblockMember: buildDeleteCase(OWNER, ['blockedMember']),
};

const postCases = {
    listPosts: { allowed: PARTICIPANTS, fixtures: POST, pathId: 'community' },
    createPost: [
        ...buildCreateCases(
            buildRecordCase(PARTICIPANTS, ['community'], { body: () => buildText() }),
            POST,
            OWNER,
        ),
        buildRecordCase(OWNER, ['imageKey', 'sharedCommunity'], {
            name: "with the owner's imageKey",
            body: ({ imageKey }) => buildText({ imageKey }),
        }),
    ],
    getPost: buildRecordCase(PARTICIPANTS, POST),
    deletePost: [
        buildDeleteCase(PARTICIPANTS, POST),
        buildRecordCase(PARTICIPANTS, ['sharedCommunity', 'sharedPost'], {
            name: 'that another member can see',
            isolated: ['otherCoach'],
        }),
    ],
    likePost: buildRecordCase(PARTICIPANTS, POST),
    unlikePost: buildSelfCase({ fixtures: [...POST, 'like'], pathId: 'post' }),
    reportPost: buildRecordCase(OWNER, ['community', 'reportedPost']),
    restorePost: buildRecordCase(AUTHORING_COACH, ['community', 'reportedPost']),
    listPostComments: { allowed: PARTICIPANTS, fixtures: POST_COMMENT, pathId: 'post' },
    createPostComment: buildCreateCases(
        buildRecordCase(PARTICIPANTS, POST, { body: () => buildText() }),
        POST_COMMENT,
        OWNER,
    ),
    deletePostComment: buildDeleteCase(PARTICIPANTS, POST_COMMENT),
    reportPostComment: buildRecordCase(OWNER, POST_COMMENT),
    restorePostComment: buildRecordCase(AUTHORING_COACH, POST_COMMENT),
    listReportedContent: {
        allowed: AUTHORING_COACH,
        isolated: SIGNED_IN,
        fixtures: ['community', 'reportedPost'],
    },
};

export const cases = { ...chatCases, ...communityCases, ...postCases };
