import { buildCodeChallenge, generateCodeVerifier } from './pkce';

test('the challenge matches the example of RFC 7636', () => {
  expect(buildCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test('a verifier has the length and characters that RFC 7636 allows', () => {
  expect(generateCodeVerifier()).toMatch(/^[\w.~-]{43,128}$/);
});
