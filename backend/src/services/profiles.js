import { validateProfile } from '@matside/domain/accounts';
import { assertValid } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { findUser, updateUserFields } from '../models/users.js';
import { connectToCoach } from './coachConnections.js';
import { redeemInviteCode } from './coachInvites.js';
import { rescheduleItems } from './schedule.js';

const SCHEDULE_FIELDS = ['timezone', 'preferredWorkoutTime', 'reminderMinutes'];

export const changeProfile = ({ pool }, userId, changes) => {
    assertValid(validateProfile(changes), changes);
    return withUserTransaction(pool, userId, async database => {
        const previousUser = await findUser(database, userId);
        const user = await updateUserFields(database, userId, {
            ...changes,
            displayName: changes.displayName?.trim(),
        });
        if (SCHEDULE_FIELDS.some(field => user[field] !== previousUser[field])) {
            await rescheduleItems(database, previousUser, user);
        }
        return user;
    });
};

/** A wrong code leaves the profile incomplete, so that the user can correct it. */
export const onboardUser = async (context, userId, { inviteCode, connectCode, ...profile }) => {
    assertValid(validateProfile(profile), profile);
    if (inviteCode && connectCode) {
        assertValid({ connectCode: 'Enter an invite code or a connect code, not both' }, { connectCode });
    }
    if (inviteCode) {
        await redeemInviteCode(context, userId, inviteCode);
    }
    if (connectCode) {
        await connectToCoach(context, userId, connectCode);
    }
    return changeProfile(context, userId, profile);
};
