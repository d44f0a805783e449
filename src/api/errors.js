import i18n, { NAMESPACES } from '../i18n';

const NO_RESPONSE_STATUS = 0;

/** Converts an axios error to the serializable `{status, code, details}` that screens receive. */
export const toApiError = ({ response }) =>
  response
    ? {
        status: response.status,
        code: response.data?.code ?? 'server_error',
        details: response.data?.details ?? {},
      }
    : { status: NO_RESPONSE_STATUS, code: 'no_connection', details: {} };

export const isApiError = error => typeof error?.status === 'number';

export const isConnectionError = error => error?.status === NO_RESPONSE_STATUS;

/** Whether the same request may succeed later. A proxy's answer has the code `server_error`. */
export const isTransientError = error =>
  isConnectionError(error) ||
  error.status === 429 ||
  error.status >= 500 ||
  error.code === 'server_error';

/** Each feature translates its own codes, under `errors` in its namespace. */
export const getErrorMessage = error =>
  i18n.t([`errors.${error?.code}`, 'errors.unknown'], {
    ns: NAMESPACES,
    count: error?.details?.count,
    replace: error?.details,
  });

export const getFieldErrors = error => {
  const { field, fields = {} } = error?.details ?? {};
  return field
    ? [{ name: field, message: getErrorMessage(error) }]
    : Object.keys(fields).map(name => ({ name, message: i18n.t('validation.invalid') }));
};
