import sql from 'sql-template-tag';

/** The image of a progress photo is readable by the coach with whom it is shared. */
export const isReadableBy = (user, key) => sql`EXISTS (
    SELECT FROM photos JOIN coach_connections ON coach_connections.id = photos.coach_connection_id
    WHERE photos.media_key = ${key} AND coach_connections.coach_id = ${user.id})`;
