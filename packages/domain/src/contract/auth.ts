import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id, requiredText } from './values';

const idToken = requiredText(8192);

export const authEndpoints = {
  beginSignIn: {
    method: 'GET',
    path: '/auth/sign-in',
    access: 'public',
    status: 302,
    summary: "Forward the app's PKCE request to the issuer",
    query: z.object({
      redirect_uri: requiredText(500),
      state: requiredText(200),
      nonce: requiredText(200),
      code_challenge: requiredText(128),
      code_challenge_method: z.literal('S256').default('S256'),
      ui_locales: requiredText(20).optional(),
    }),
  },
  redeemCode: {
    method: 'POST',
    path: '/auth/token',
    access: 'public',
    summary: "Redeem the issuer's one-time code for the identity token",
    body: z.object({
      code: requiredText(2048),
      codeVerifier: requiredText(128),
      redirectUri: requiredText(500),
      nonce: requiredText(200),
    }),
    reply: z.object({ idToken }),
  },
  openSession: {
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    summary: 'Exchange an identity token for a session token',
    body: z.object({ idToken }),
    reply: z.object({ token: z.string(), accountId: id }),
  },
  closeSession: { method: 'DELETE', path: '/auth/session', access: 'session', summary: 'Sign out' },
  closeOtherSessions: {
    method: 'DELETE',
    path: '/auth/other-sessions',
    access: 'session',
    summary: 'Sign out every other device',
  },
} as const satisfies Endpoints;
