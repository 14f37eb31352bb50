import { ApiError } from '../errors.js';
import { authenticateToken } from '../services/sessions.js';

const BEARER_PATTERN = /^Bearer (.+)$/i;

/** Enforces an operation's `security` and `x-role`, and sets `request.user` and `request.sessionId`. */
export const createAuthorizer = operation => {
    if (operation.security?.length === 0) {
        return [];
    }
    const requiredRole = operation['x-role'];
    return async (request, response, next) => {
        const accessToken = BEARER_PATTERN.exec(request.headers.authorization)?.[1] ?? '';
        const { user, sessionId } = await authenticateToken(request.context, accessToken);
        if (requiredRole && user.role !== requiredRole) {
            throw new ApiError({
                status: 403,
                code: 'forbidden',
                detail: `${operation.operationId} requires role=${requiredRole}, caller has role=${user.role}`,
                message: `Only a ${requiredRole} can do that.`,
            });
        }
        request.user = user;
        request.sessionId = sessionId;
        response.setHeader('Cache-Control', 'no-store');
        next();
    };
};
