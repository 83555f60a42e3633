import { hash, randomUUID } from 'node:crypto';

/** Follows redirects as a browser does, with cookies kept by path, until a page or the app. */
function browser() {
  const cookies = [];
  return async function visit(url, method = 'GET') {
    if (url.href.includes('signed-in?')) return { url };
    const cookie = cookies
      .filter(({ path }) => url.pathname.startsWith(path))
      .map(({ pair }) => pair);
    const reply = await fetch(url, {
      method,
      redirect: 'manual',
      headers: { cookie: cookie.join('; ') },
    });
    for (const line of reply.headers.getSetCookie()) {
      cookies.unshift(/^(?<pair>[^;]*); path=(?<path>[^;]*)/.exec(line).groups);
    }
    const next = reply.headers.get('location');
    return next ? visit(new URL(next, url)) : { url, html: await reply.text() };
  };
}

/** Goes through the demo's sign-in page, and answers with what the app would redeem. */
export async function chooseAccount(origin, choice, query = {}) {
  const [codeVerifier, nonce, visit] = [randomUUID() + randomUUID(), randomUUID(), browser()];
  const request = new URLSearchParams({
    redirect_uri: `${origin}/app/signed-in`,
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    state: 'as-sent',
    nonce,
    ...query,
  });
  const page = await visit(new URL(`${origin}/auth/sign-in?${request}`));
  const { url: returnedTo } = await visit(new URL(`${page.url}/${choice}`), 'POST');
  const code = returnedTo.searchParams.get('code');
  return {
    page,
    returnedTo,
    grant: { code, codeVerifier, nonce, redirectUri: request.get('redirect_uri') },
  };
}

async function demoIdentityToken(server, choice) {
  const { grant } = await chooseAccount(server.url, choice);
  return server.client().redeemCode({ body: grant });
}

export async function demoSession(server, choice) {
  return server.client().openSession({ body: await demoIdentityToken(server, choice) });
}
