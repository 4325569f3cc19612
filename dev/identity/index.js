import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

const ASSURANCE_LEVEL = 'substantial';

const vouchFor = (person) => ({
  verification: { trust_framework: 'eidas', assurance_level: ASSURANCE_LEVEL },
  claims: person,
});

/**
 * A stand-in identity provider that believes whatever is typed. To play other providers,
 * `verifiedClaims(person, 'id_token' | 'userinfo')` and `pushedRequests` change what it offers.
 */
export async function startIdentityProvider({
  host = '127.0.0.1',
  port = 0,
  redirectUri,
  verifiedClaims = vouchFor,
  pushedRequests = true,
}) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');

  const settings = {
    KYC_ISSUER: `http://${host}:${server.address().port}`,
    KYC_CLIENT_ID: 'levelpitch',
    KYC_CLIENT_SECRET: randomUUID(),
    KYC_ASSURANCE_LEVELS: `${ASSURANCE_LEVEL},high`,
  };

  // Loaded by the first request, since most runs never start a check.
  let app;
  server.on('request', async (req, res) => {
    app ??= import('./provider.js').then(({ createProviderApp }) =>
      createProviderApp({ settings, redirectUri, verifiedClaims, pushedRequests }),
    );
    (await app)(req, res);
  });

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { settings, close };
}
