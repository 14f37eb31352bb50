// `owner` is a client, and `otherClient` has the same coach. `formerCoach` is `ownCoach` after the owner
// has moved to another coach, so that every record of a scenario dates from their connection.
export const EVERYONE = ['anonymous', 'otherClient', 'otherCoach', 'ownCoach', 'owner', 'formerCoach'];
export const SIGNED_IN = EVERYONE.filter(name => name !== 'anonymous');
export const NOBODY = [];
export const OWNER = ['owner'];
export const OWN_COACH = ['ownCoach'];
export const OWNER_AND_COACH = ['owner', 'ownCoach'];

/** A coach keeps their library and communities when a client leaves. */
export const AUTHORING_COACH = ['ownCoach', 'formerCoach'];
export const OWNER_AND_AUTHORING_COACH = ['owner', ...AUTHORING_COACH];
