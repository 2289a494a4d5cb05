import { MINUTE, SECOND } from '@/constants/time';
import { pause, stopIfCancelled, unlessCancelled } from '@/utils/async';
import { SyncError } from '../syncError';

const TIMEOUT = 2 * MINUTE;
const WAITS = [1, 2, 4, 8].map(seconds => seconds * SECOND);
const LONGEST_WAIT = 30 * SECOND;
const THROTTLED = ['rateLimitExceeded', 'userRateLimitExceeded'];

export interface DriveConnection {
  baseUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  token(): Promise<string>;
  /** Drive has refused this token, so the next one must be fresh. */
  dropToken(token: string): Promise<void>;
  /** How to wait between tries, for a host with a clock of its own. */
  pause?(milliseconds: number): Promise<void>;
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal | undefined;
}

/** A failure that is likely to pass in seconds: throttling, a server error, a body cut short. */
export class PassingFailure extends SyncError {
  readonly retryAfter: number;

  constructor(cause: unknown, retryAfter = 0) {
    super('unavailable', cause);
    this.retryAfter = retryAfter;
  }
}

/** The waits double, and are spread so that photos throttled together do not come back together. */
export async function withRetries<T>(
  drive: DriveConnection,
  signal: AbortSignal | undefined,
  attempt: () => Promise<T>,
): Promise<T> {
  for (const wait of WAITS) {
    try {
      return await attempt();
    } catch (error) {
      if (
        !(error instanceof PassingFailure) ||
        error.retryAfter > LONGEST_WAIT
      ) {
        throw error;
      }
      const spread = Math.max(wait, error.retryAfter) + Math.random() * wait;
      await unlessCancelled((drive.pause ?? pause)(spread), signal);
    }
  }
  return attempt();
}

async function refusal(response: Response): Promise<SyncError> {
  const { status, headers } = response;
  // A proxy's error page is not JSON.
  const [body] = await Promise.allSettled([response.json()]);
  const reason =
    body.status === 'fulfilled' && body.value?.error?.errors?.[0]?.reason;
  const cause = new Error(`Drive answered ${status}`);
  if (status === 401 || reason === 'insufficientPermissions') {
    return new SyncError('signedOut', cause);
  }
  if (status === 429 || status >= 500 || THROTTLED.includes(reason)) {
    const retryAfter = Number(headers.get('Retry-After')) * SECOND;
    return new PassingFailure(cause, retryAfter || 0);
  }
  const isFull = reason === 'storageQuotaExceeded';
  return new SyncError(isFull ? 'cloudFull' : 'unavailable', cause);
}

async function exchange<T>(
  drive: DriveConnection,
  { method, url, headers, body, signal }: DriveRequest,
  read: (response: Response) => Promise<T>,
): Promise<T | null> {
  function send(token: string) {
    stopIfCancelled(signal);
    return drive
      .fetch(url, {
        method,
        headers: { ...headers, Authorization: `Bearer ${token}` },
        body: body as BodyInit | undefined,
        signal,
      })
      .catch(cause => Promise.reject(new SyncError('unavailable', cause)));
  }

  const token = await drive.token();
  let response = await send(token);
  if (response.status === 401) {
    await drive.dropToken(token);
    response = await send(await drive.token());
  }
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw await refusal(response);
  }
  return read(response).catch(cause =>
    Promise.reject(new PassingFailure(cause)),
  );
}

/** Gives what `read` makes of a good response, or null for a 404. The time limit covers the reading. */
export async function callDrive<T>(
  drive: DriveConnection,
  request: DriveRequest,
  read: (response: Response) => Promise<T>,
): Promise<T | null> {
  stopIfCancelled(request.signal);
  const controller = new AbortController();
  const { signal } = controller;
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT);
  request.signal?.addEventListener('abort', abort);
  try {
    return await unlessCancelled(
      exchange(drive, { ...request, signal }, read),
      signal,
    );
  } catch (error) {
    stopIfCancelled(request.signal);
    throw signal.aborted ? new SyncError('unavailable', error) : error;
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}
