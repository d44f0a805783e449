import { selectClockOffsetMs, selectIsOnline, setClockOffset } from './connectionSlice';
import { isTransientError, toApiError } from './errors';
import { buildMultipartOptions } from './multipart';

// The Date header has whole seconds, so a smaller difference is measurement noise.
const CLOCK_TOLERANCE_MS = 3000;
const MAX_CLOCK_SAMPLE_DURATION_MS = 2000;

const updateClockOffset = (response, startTime, { dispatch, getState }) => {
  const offsetMs = Date.parse(response.headers.date) - Date.now();
  const hasChanged = Math.abs(offsetMs - selectClockOffsetMs(getState())) > CLOCK_TOLERANCE_MS;
  if (hasChanged && Date.now() - startTime < MAX_CLOCK_SAMPLE_DURATION_MS) {
    dispatch(setClockOffset(offsetMs));
  }
};

const fetchFromServer = async ({ url, method, params, body }, queryApi) => {
  const bodyOptions = body?.file ? buildMultipartOptions(body) : { data: body };
  const startTime = Date.now();
  try {
    const response = await queryApi.extra.apiClient.http.request({
      url,
      method,
      params,
      ...bodyOptions,
    });
    updateClockOffset(response, startTime, queryApi);
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

const fetchWithCache = async (request, queryApi) => {
  const { apiClient, responseCache, crashReporter } = queryApi.extra;
  const url = apiClient.http.getUri(request);
  const getUserId = () => queryApi.getState().auth.user?.id;
  const userId = getUserId();

  const readCachedResult = async () => {
    const entry = await responseCache.readResponse(url);
    return entry && { data: entry.data, meta: { cachedAt: entry.cachedAt } };
  };

  const offlineResult = !selectIsOnline(queryApi.getState()) && (await readCachedResult());
  if (offlineResult) {
    return offlineResult;
  }
  const result = await fetchFromServer(request, queryApi);
  if (result.error) {
    return (isTransientError(result.error) && (await readCachedResult())) || result;
  }
  // A response that arrives after sign-out must not refill the cleared cache.
  if (userId && userId === getUserId()) {
    // Not the score sheet: `scoringSlice` drops its own copy of a score once a sheet contains it.
    const isLive = request.url.endsWith('/standings');
    responseCache.writeResponse(url, result.data, { isLive }).catch(crashReporter.captureError);
  }
  return result;
};

const isCacheable = ({ url, params }, queryApi) =>
  queryApi.type === 'query' && !params?.search && !url.endsWith('.csv');

/** The RTK Query base query. A read falls back to its last response while the server is unreachable. */
const sendRequest = (request, queryApi) =>
  isCacheable(request, queryApi)
    ? fetchWithCache(request, queryApi)
    : fetchFromServer(request, queryApi);

export default sendRequest;
