/** By reason: the status, domain and message of Google's "Resolve errors" guide. */
const ERRORS = {
  badRequest: [400, 'global', 'Bad Request'],
  authError: [401, 'global', 'Invalid Credentials'],
  insufficientPermissions: [403, 'global', 'Insufficient Permission'],
  storageQuotaExceeded: [
    403,
    'global',
    "The user's Drive storage quota has been exceeded.",
  ],
  userRateLimitExceeded: [403, 'usageLimits', 'User Rate Limit Exceeded'],
  notFound: [404, 'global', 'File not found'],
  rateLimitExceeded: [429, 'usageLimits', 'Rate Limit Exceeded'],
  backendError: [503, 'global', 'Backend Error'],
} as const;

export function driveError(reason: keyof typeof ERRORS): Response {
  const [code, domain, message] = ERRORS[reason];
  const error = { code, message, errors: [{ domain, reason, message }] };
  return Response.json({ error }, { status: code });
}
