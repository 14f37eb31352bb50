import { closeAccount } from '../services/accountDeletion.js';
import {
    connectToCoach,
    endConnection,
    lookUpCoach,
    replaceConnectCode,
} from '../services/coachConnections.js';
import { redeemInviteCode } from '../services/coachInvites.js';
import { replacePassword } from '../services/passwordChanges.js';
import { changeProfile, onboardUser } from '../services/profiles.js';

export const getCurrentUser = ({ user }, response) => {
    response.json(user);
};

export const patchProfile = async ({ context, user, body }, response) => {
    response.json(await changeProfile(context, user.id, body));
};

export const deleteAccount = async ({ context, user }, response) => {
    await closeAccount(context, user);
    response.status(204).end();
};

export const changePassword = async ({ context, user, sessionId, ip, body }, response) => {
    await replacePassword(context, { user, sessionId, ipAddress: ip }, body);
    response.status(204).end();
};

export const completeOnboarding = async ({ context, user, body }, response) => {
    response.json(await onboardUser(context, user.id, body));
};

export const redeemInvite = async ({ context, user, body }, response) => {
    response.json(await redeemInviteCode(context, user.id, body.inviteCode));
};

export const createCoachLookup = async ({ context, user, body }, response) => {
    const coach = await lookUpCoach(context, user.id, body.connectCode);
    response.json({ displayName: coach.displayName });
};

export const connectCoach = async ({ context, user, body }, response) => {
    response.json(await connectToCoach(context, user.id, body.connectCode));
};

export const disconnectCoach = async ({ context, user }, response) => {
    await endConnection(context, { clientId: user.id, coachId: user.coachId });
    response.status(204).end();
};

export const regenerateConnectCode = async ({ context, user }, response) => {
    response.json(await replaceConnectCode(context, user.id));
};
