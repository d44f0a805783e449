const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** A release build sends tokens over HTTPS only. */
const resolveApiUrl = (apiUrl, { isDevelopment }) => {
  if (!isDevelopment && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL=${apiUrl} must start with https:// in a release build`);
  }
  return apiUrl || DEVELOPMENT_API_URL;
};

export default resolveApiUrl;
