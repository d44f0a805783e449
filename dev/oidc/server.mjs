// A local OpenID Connect provider that signs in whoever fills in its form.
// Usage: node dev/oidc/server.mjs PORT
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { Events, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

const HOST = '127.0.0.1';
const SIGN_IN_PAGE = readFileSync(new URL('sign-in.html', import.meta.url));

const port = Number(process.argv[2]);
const issuer = new OAuth2Issuer();
const service = new OAuth2Service(issuer);
const claimsByCode = new Map();

service.on(Events.BeforeAuthorizeRedirect, ({ url }, { query: { name, email } }) => {
  claimsByCode.set(url.searchParams.get('code'), { sub: `local:${email}`, name, email });
});
service.on(Events.BeforeTokenSigning, (token, { body }) => {
  Object.assign(token.payload, claimsByCode.get(body.code));
});

const handleRequest = (request, response) => {
  const { pathname, searchParams } = new URL(request.url, issuer.url);
  if (pathname === '/authorize' && !searchParams.has('email')) {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(SIGN_IN_PAGE);
  } else {
    service.requestHandler(request, response);
  }
};

issuer.url = `http://${HOST}:${port}`;
await issuer.keys.generate('RS256');
createServer(handleRequest).listen(port, HOST, () => console.log(`Listening at ${issuer.url}`));
