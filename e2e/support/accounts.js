const { randomUUID } = require('node:crypto');
const logins = require('../../dev/logins.json');
const { TEST_SETTINGS } = require('../../dev/stack/settings');

const sendRequest = async (method, path, body, accessToken) => {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(TEST_SETTINGS.apiUrl + path, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
};

/** An account is a session (`user`, tokens) with an API client that acts as that user. */
const buildAccount = session => {
  const bindMethod = method => (path, body) => sendRequest(method, path, body, session.accessToken);
  const postFile = (path, fileName, content) => {
    const form = new FormData();
    form.append('file', new Blob([content]), fileName);
    return sendRequest('POST', path, form, session.accessToken);
  };
  return {
    ...session,
    password: logins.password,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
    postFile,
  };
};

const createAccount = async (values = {}) =>
  buildAccount(
    await sendRequest('POST', '/auth/signup', {
      name: 'Alex Morgan',
      email: `${randomUUID()}@example.org`,
      password: logins.password,
      dateOfBirth: '1990-05-17',
      ...values,
    }),
  );

/** Creates an empty club. Tests that write use their own club, so they can run in parallel. */
const createClub = async (values = {}) => {
  const organizer = await createAccount({ name: 'Olivia Brandt' });
  const club = await organizer.post('/clubs', {
    name: 'Harbour Pistol Club',
    timezone: 'Europe/Berlin',
    currency: 'EUR',
    ...values,
  });
  return { club, organizer };
};

const createMember = async (club, { role, ...values } = {}) => {
  const account = await createAccount(values);
  return {
    ...account,
    membership: await account.post('/memberships', { inviteCode: club.inviteCode, role }),
  };
};

/** Signs in to the seeded club; `login` is a key of `emails` in dev/logins.json. */
const signInToDemoClub = async login => {
  const account = buildAccount(
    await sendRequest('POST', '/auth/login', {
      email: logins.emails[login],
      password: logins.password,
    }),
  );
  const [{ membership }] = await account.get('/memberships');
  return { ...account, membership, club: membership.club };
};

module.exports = { createAccount, createClub, createMember, signInToDemoClub };
