import type { Cloud } from '@/types/cloud';
import { logged } from '@/utils/log';
import { SyncError } from '../syncError';
import type { DriveConnection } from './request';

/** What sync uses of the Google sign-in library, once that is configured. */
export interface GoogleSignIn {
  getCurrentUser(): { user: { id: string; email: string | null } } | null;
  checkPlayServices(): Promise<void>;
  /** Silent on iOS. On Android it may show a sheet. */
  signIn(): Promise<unknown>;
  presentExplicitSignIn(): Promise<unknown>;
  getTokens(): Promise<{ accessToken: string }>;
  clearCachedAccessToken(token: string): Promise<void>;
  signOut(): Promise<void>;
}

/**
 * The library's errors reach JavaScript with their message but not their code. `invalid_grant` is
 * OAuth's word for access taken back. Play services starts a message with its status:
 * 4 is "sign-in required" and 5 "invalid account".
 */
const REFUSED =
  /Authorization UI cancelled|No signed-in Google user|invalid_grant|Exception: [45]: /;

/** With `restoresSession`, as on iOS, the library knows no user after a launch until it is asked. */
export function createGoogleAccount(
  google: () => GoogleSignIn,
  { restoresSession = false } = {},
): Required<Pick<Cloud, 'account' | 'signIn' | 'signOut'>> &
  Pick<DriveConnection, 'token' | 'dropToken'> {
  let token: Promise<string> | null = null;

  async function signOut() {
    token = null;
    // The library forgets the user first. What can fail after that is telling Play services.
    await google().signOut().catch(logged('sync.signOut'));
  }

  /** Without signing out, every later sync would put the consent screen up again. */
  async function signOutIfRefused(error: unknown) {
    if (!REFUSED.test(String(error))) {
      throw new SyncError('unavailable', error);
    }
    await signOut();
  }

  return {
    signOut,
    async account() {
      if (restoresSession && !google().getCurrentUser()) {
        await google().signIn().catch(signOutIfRefused);
      }
      const user = google().getCurrentUser()?.user;
      return user ? { id: user.id, label: user.email } : null;
    },
    async signIn() {
      token = null;
      await google().checkPlayServices();
      await google().presentExplicitSignIn().catch(signOutIfRefused);
    },
    token() {
      token ??= google()
        .getTokens()
        .then(
          tokens => tokens.accessToken,
          async error => {
            token = null;
            await signOutIfRefused(error);
            throw new SyncError('signedOut', error);
          },
        );
      return token;
    },
    async dropToken(refused) {
      token = null;
      // iOS objects when another request has already had this token replaced.
      await google()
        .clearCachedAccessToken(refused)
        .catch(logged('sync.dropToken'));
    },
  };
}
