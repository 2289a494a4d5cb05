import { MINUTE } from '@/constants/time';
import type { SyncProblem } from '@/types/sync';
import { SyncError } from '../syncError';

const TIMEOUT = 2 * MINUTE;

export interface DriveConnection {
  baseUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  token(): Promise<string>;
  /** Drive has refused this token, so the next one must be fresh. */
  dropToken(token: string): Promise<void>;
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

async function refusal(response: Response): Promise<SyncProblem> {
  const body = await response.json().catch(() => null);
  const reason: unknown = body?.error?.errors?.[0]?.reason;
  if (response.status === 401 || reason === 'insufficientPermissions') {
    return 'signedOut';
  }
  // Rate limits and server errors are left to the engine's backoff.
  return reason === 'storageQuotaExceeded' ? 'cloudFull' : 'unavailable';
}

/** Gives what `read` makes of a good response, or null for a 404. The time limit covers the reading. */
export async function callDrive<T>(
  drive: DriveConnection,
  { method, url, headers, body }: DriveRequest,
  read: (response: Response) => Promise<T>,
): Promise<T | null> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT);
  const send = (token: string) =>
    drive.fetch(url, {
      method,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      body: body as BodyInit | undefined,
      signal: abort.signal,
    });
  try {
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
      throw new SyncError(await refusal(response));
    }
    return await read(response);
  } finally {
    clearTimeout(timer);
  }
}
