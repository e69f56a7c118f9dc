// A real OpenID server on loopback, to stand where Apple or Google would.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

export interface OpenIdServer {
  url: string;
  /** Every request that it has had, with its form fields. */
  calls: { path: string; form?: Record<string, string> }[];
  /** While true, it answers everything with 503. */
  isDown: boolean;
  identityToken(claims: Record<string, unknown>, expiresIn?: number): Promise<string>;
  stop(): void;
}

export async function startOpenIdServer(): Promise<OpenIdServer> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const app = express();
  const http = createServer(app);
  await once(http.listen(0, '127.0.0.1'), 'listening');
  issuer.url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  const server: OpenIdServer = {
    url: issuer.url,
    calls: [],
    isDown: false,
    identityToken: (claims, expiresIn) =>
      issuer.buildToken({
        expiresIn,
        scopesOrTransform: (_, payload) => Object.assign(payload, claims),
      }),
    stop: () => http.close().closeAllConnections(),
  };

  app.use(express.urlencoded(), (request, response, next) => {
    server.calls.push({ path: request.path, form: request.body });
    if (server.isDown) response.sendStatus(503);
    else next();
  });
  // The library offers only the code flow, and browsers sign in to Google with the implicit one.
  app.get('/authorize', async (request, response, next) => {
    const query = request.query as Record<string, string>;
    if (query.response_type !== 'id_token') return next();
    const claims = {
      sub: 'browser-learner',
      name: 'Ada',
      aud: query.client_id,
      nonce: query.nonce,
    };
    const answer = { id_token: await server.identityToken(claims), state: query.state };
    response.redirect(`${query.redirect_uri}#${new URLSearchParams(answer)}`);
  });
  app.use(new OAuth2Service(issuer).requestHandler);
  return server;
}
