const UPLOAD_TIMEOUT_MS = 120_000;

/** The axios options that send `body`, whose `file` comes from a picker service, as a form. */
export const buildMultipartOptions = body => {
  const data = new FormData();
  Object.entries(body).forEach(([name, value]) => data.append(name, value));
  return { data, headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS };
};
