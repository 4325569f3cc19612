import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@levelpitch/domain/time.js';
import express from 'express';
import Provider from 'oidc-provider';
import { CHECK_PAGE, faultPage } from './pages.js';
import { createStorage } from './storage.js';

const EXPIRING = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

const signingKey = () =>
  generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' });

const createProvider = ({ settings, redirectUri, verifiedClaims, pushedRequests }, people) =>
  new Provider(settings.KYC_ISSUER, {
    adapter: createStorage,
    clients: [
      {
        client_id: settings.KYC_CLIENT_ID,
        client_secret: settings.KYC_CLIENT_SECRET,
        redirect_uris: [redirectUri],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: { keys: [{ ...signingKey(), alg: 'ES256' }] },
    cookies: { keys: [randomUUID()] },
    claims: { verified_claims: null },
    discovery: { verified_claims_supported: true },
    features: {
      claimsParameter: { enabled: true },
      devInteractions: { enabled: false },
      pushedAuthorizationRequests: { enabled: pushedRequests },
      rpInitiatedLogout: { enabled: false },
    },
    ttl: Object.fromEntries(EXPIRING.map((model) => [model, HOUR / SECOND])),
    expiresWithSession: () => false,
    findAccount: (_ctx, sub) => ({
      accountId: sub,
      claims: (use) => ({ sub, verified_claims: verifiedClaims(people.get(sub), use) }),
    }),
    renderError(ctx, { error, error_description: description }) {
      ctx.type = 'html';
      ctx.body = faultPage(description ?? error);
    },
  });

export function createProviderApp(options) {
  const people = new Map();
  const provider = createProvider(options, people);

  async function pass({ name, birthdate }, { params }) {
    // The same name and birth date are the same person, as a real provider would find.
    const accountId = hash('sha256', JSON.stringify([name, birthdate]));
    people.set(accountId, { name, birthdate });

    const grant = new provider.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    grant.addOIDCClaims(['verified_claims']);
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  return express()
    .get('/interaction/:uid', async (req, res) => {
      await provider.interactionDetails(req, res);
      res.send(CHECK_PAGE);
    })
    .post('/interaction/:uid', express.urlencoded(), async (req, res) => {
      const interaction = await provider.interactionDetails(req, res);
      const result =
        req.body.result === 'pass' ? await pass(req.body, interaction) : { error: 'access_denied' };
      await provider.interactionFinished(req, res, result);
    })
    .use(provider.callback())
    .use((error, _req, res, _next) =>
      res.status(error.status ?? 500).send(faultPage(error.error_description ?? error.message)),
    );
}
