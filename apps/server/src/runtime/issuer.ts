import type { endpoints } from '@dlt/domain/contract';
import type { Parsed } from '@dlt/domain/contract/endpoint';

/** Whoever vouches for people's identities. */
export interface Issuer {
  authorizationUrl(request: Parsed<typeof endpoints.beginSignIn>['query']): Promise<string>;
  /** Answers with the identity token. */
  redeem(grant: Parsed<typeof endpoints.redeemCode>['body']): Promise<string>;
  /** Checks an identity token's signature, issuer, audience and expiry. */
  subjectOf(idToken: string): Promise<string>;
}
