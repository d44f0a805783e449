import MockAdapter from 'axios-mock-adapter';
import { api } from '../src/api';
import { startSession } from '../src/features/auth/session';
import createRuntime from '../src/store/createRuntime';
import { createFakeServices } from './createFakeServices';
import { AIR_PISTOL, AIR_RIFLE } from './fixtures/disciplines';
import { buildOwnMembership, buildSession, USER } from './fixtures/session';

const HANDLER_NAMES = {
  GET: 'onGet',
  POST: 'onPost',
  PUT: 'onPut',
  PATCH: 'onPatch',
  DELETE: 'onDelete',
};

/**
 * The real store and API client on fake services, signed in as `user` (null: signed out).
 * `responses` maps "METHOD /path" to a body, or to a function that returns `[status, body]`.
 * The other options are those of `buildOwnMembership`.
 */
export const createTestRuntime = async ({
  user = USER,
  responses,
  services: serviceOverrides,
  ...membership
} = {}) => {
  const { store, services } = createRuntime(createFakeServices(serviceOverrides));
  const server = new MockAdapter(services.apiClient.http);
  const defaultResponses = {
    'GET /memberships': [buildOwnMembership(membership)],
    'GET /disciplines': [AIR_RIFLE, AIR_PISTOL],
  };

  Object.entries({ ...defaultResponses, ...responses }).forEach(([route, response]) => {
    const [method, path] = route.split(' ');
    server[HANDLER_NAMES[method]](path).reply(
      typeof response === 'function' ? response : () => [200, response],
    );
  });

  if (user) {
    await store.dispatch(startSession(buildSession(user)));
    await store.dispatch(api.endpoints.listOwnMemberships.initiate());
    await store.dispatch(api.endpoints.listDisciplines.initiate());
  }

  const getRequestBodies = route =>
    server.history
      .filter(({ method, url }) => `${method.toUpperCase()} ${url}` === route)
      .map(({ data }) => (typeof data === 'string' ? JSON.parse(data) : data));

  return { store, services, server, getRequestBodies };
};

/** An entry of `responses` that answers with the server's error format. */
export const replyWithError =
  (status, code, details = {}) =>
  () => [status, { code, message: code, details }];
