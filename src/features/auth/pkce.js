/* global btoa */
import { sha256 } from 'js-sha256';
import { v4 as generateUuid } from 'uuid';

/** RFC 7636 requires at least 43 characters, which is more than one UUID has. */
export const generateCodeVerifier = () => generateUuid() + generateUuid();

/** The S256 challenge: the verifier's SHA-256 in unpadded base64url. */
export const buildCodeChallenge = codeVerifier =>
  btoa(String.fromCharCode(...sha256.array(codeVerifier)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
