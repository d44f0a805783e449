import axios from 'axios';
import i18n from '../i18n';

const REQUEST_TIMEOUT_MS = 15_000;

const isUnauthorized = error => error.response?.data?.code === 'unauthorized';

// A Wi-Fi sign-in page answers any request with 200, which must not count as saved.
const rejectWebPage = response => {
  if (response.headers['content-type']?.startsWith('text/html')) {
    throw new Error('Expected an API response, received content-type=text/html');
  }
  return response;
};

/** Returns the axios instance, and the token refresh that it shares with the live socket. */
const createApiClient = ({ baseUrl, tokenStore, onSessionRejected }) => {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });
  let pendingRefresh = null;

  const requestAccessToken = async () => {
    const { refreshToken } = tokenStore.getTokens();
    const isSameSession = () => tokenStore.getTokens()?.refreshToken === refreshToken;
    try {
      const { data } = await http.post('/auth/refresh', { refreshToken }, { skipRefresh: true });
      if (isSameSession()) {
        await tokenStore.saveTokens({ refreshToken, accessToken: data.accessToken });
      }
    } catch (error) {
      if (isUnauthorized(error) && isSameSession()) {
        await onSessionRejected();
      }
      throw error;
    }
  };

  const refreshAccessToken = () => {
    pendingRefresh ??= requestAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  http.interceptors.request.use(config => {
    const tokens = tokenStore.getTokens();
    config.headers.set('Authorization', tokens && `Bearer ${tokens.accessToken}`);
    config.headers.set('Accept-Language', i18n.language);
    return config;
  });

  http.interceptors.response.use(rejectWebPage, async error => {
    if (!isUnauthorized(error) || error.config.skipRefresh || !tokenStore.getTokens()) {
      throw error;
    }
    await refreshAccessToken();
    return http.request({ ...error.config, skipRefresh: true });
  });

  return { http, refreshAccessToken };
};

export default createApiClient;
