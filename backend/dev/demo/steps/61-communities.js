import { randomUUID } from 'node:crypto';
import { MILLISECONDS_PER_MINUTE } from '@matside/domain/dates';
import { insertLike, postComments, posts } from '../../../src/models/posts.js';
import { addCommunity } from '../../../src/services/communities.js';
import { reportContent } from '../../../src/services/posts.js';
import { MEAL_SVG, storeDrawing } from '../socialImages.js';

const HOUR = 60;
const DAY = 24 * HOUR;
const MINUTES_BETWEEN_COMMENTS = 4;

const GROUPS = [
    {
        name: 'Home Strength Crew',
        description: 'Everyone who lifts in the living room.',
        members: ['nora', 'priya', 'suki', 'oskar', 'milo', 'jonas'],
        feed: [
            {
                author: 'priya',
                minutesAgo: 25,
                text: 'Sunday’s meal prep is still going strong. Every bowl has 38 g of protein.',
                svg: MEAL_SVG,
                likes: ['nora', 'suki', 'theo'],
                comments: [
                    ['oskar', 'What’s the dressing?'],
                    ['priya', 'Lime, yoghurt and a little cumin.'],
                    ['theo', 'This is what a good lunch looks like.'],
                ],
            },
            {
                author: 'theo',
                minutesAgo: 2 * HOUR,
                text: 'This week’s challenge: hold your plank 10 seconds longer than last time.',
                likes: ['priya', 'suki', 'oskar', 'jonas'],
                comments: [
                    ['nora', 'I’m in. 45 seconds to beat.'],
                    ['suki', '55 seconds, and still shaking'],
                ],
            },
            {
                author: 'nora',
                minutesAgo: DAY + HOUR,
                text: 'First full set of push-ups from my toes. It took eleven weeks!',
                likes: ['priya', 'suki', 'theo', 'oskar'],
            },
            {
                author: 'jonas',
                minutesAgo: 3 * DAY,
                text: 'Selling fat burner capsules, 30% off for this group. Ask me for the link!',
                reports: ['priya', 'suki', 'oskar'],
            },
        ],
    },
    {
        name: 'Morning Movers',
        description: 'Done before breakfast.',
        isOpen: true,
        members: ['nora', 'priya', 'suki'],
        feed: [
            {
                author: 'suki',
                minutesAgo: 9 * HOUR,
                text: 'Mat out, coffee on. Who else is up?',
                likes: ['priya'],
            },
        ],
    },
    {
        name: 'Step Club',
        description: 'Walks, hikes and 10,000-step days.',
        isOpen: true,
        members: ['oskar', 'jonas'],
        feed: [],
    },
];

const addDemoPost = async (context, users, communityId, { author, minutesAgo, text, svg, ...reactions }) => {
    const { pool, clock } = context;
    const { likes = [], comments = [], reports = [] } = reactions;
    const describeContent = (name, minuteCount) => ({
        id: randomUUID(),
        userId: users[name].id,
        createdAt: new Date(clock.now() - minuteCount * MILLISECONDS_PER_MINUTE),
    });

    const imageKey = svg && (await storeDrawing(context, users[author], svg));
    const post = await posts.table.insert(pool, {
        ...describeContent(author, minutesAgo),
        communityId,
        text,
        imageKey,
    });
    for (const [index, [name, commentText]] of comments.entries()) {
        const comment = describeContent(name, minutesAgo - (index + 1) * MINUTES_BETWEEN_COMMENTS);
        await postComments.table.insert(pool, { ...comment, postId: post.id, text: commentText });
    }
    for (const name of likes) {
        await insertLike(pool, post.id, users[name].id);
    }
    for (const name of reports) {
        await reportContent(context, users[name], posts, post.id);
    }
};

export const addDemoData = async (context, { users }) => {
    for (const { members, feed, ...fields } of GROUPS) {
        const memberIds = members.map(name => users[name].id);
        const { id } = await addCommunity(context, users.theo, { id: randomUUID(), memberIds, ...fields });
        for (const post of feed) {
            await addDemoPost(context, users, id, post);
        }
    }
};
