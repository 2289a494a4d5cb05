import type { Cloud } from '@/types/cloud';
import { SyncError } from '../syncError';
import type { DriveConnection } from './request';

/** What sync uses of the Google sign-in library, once that is configured. */
export interface GoogleSignIn {
  getCurrentUser(): { user: { id: string; email: string | null } } | null;
  checkPlayServices(): Promise<void>;
  presentExplicitSignIn(): Promise<unknown>;
  getTokens(): Promise<{ accessToken: string }>;
  clearCachedAccessToken(token: string): Promise<void>;
  signOut(): Promise<void>;
}

// The library's Kotlin exceptions reach JavaScript with their message but not their code.
const DECLINED = /Authorization UI cancelled|No signed-in Google user/;

export function createGoogleAccount(
  google: () => GoogleSignIn,
): Required<Pick<Cloud, 'account' | 'signIn'>> &
  Pick<DriveConnection, 'token' | 'dropToken'> {
  let token: Promise<string> | null = null;

  /** Without this, every later sync would put the consent screen up again. */
  async function signOutIfDeclined(error: unknown) {
    if (!DECLINED.test(String(error))) {
      throw error;
    }
    await google().signOut();
  }

  return {
    async account() {
      const user = google().getCurrentUser()?.user;
      return user ? { id: user.id, label: user.email } : null;
    },
    async signIn() {
      token = null;
      await google().checkPlayServices();
      await google().presentExplicitSignIn().catch(signOutIfDeclined);
    },
    token() {
      token ??= google()
        .getTokens()
        .then(
          tokens => tokens.accessToken,
          async error => {
            token = null;
            await signOutIfDeclined(error);
            throw new SyncError('signedOut', error);
          },
        );
      return token;
    },
    async dropToken(refused) {
      token = null;
      await google().clearCachedAccessToken(refused);
    },
  };
}
