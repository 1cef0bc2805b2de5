import { HttpError, TransportError } from '@alight/core';

/** Pass `wrapApi` to `renderApp`. While `isActive`, each GET of `pathPattern` fails with `error`. */
export function createRequestFault({
  isActive,
  pathPattern = /./,
  error = new HttpError(503, 'unavailable', 'unavailable'),
}) {
  const fault = {
    isActive,
    wrapApi: (api) => ({
      ...api,
      getJson: (path, ...otherArguments) =>
        fault.isActive && pathPattern.test(path)
          ? Promise.reject(error)
          : api.getJson(path, ...otherArguments),
    }),
  };
  return fault;
}

/** Returns a `wrapApi` that passes the first request to `path` through `handleRequest`. */
export function interceptFirstRequest(path, handleRequest) {
  let isIntercepted = false;
  return (api) => ({
    ...api,
    postJson(requestPath, body, ...otherArguments) {
      const sendRequest = () => api.postJson(requestPath, body, ...otherArguments);
      if (requestPath !== path || isIntercepted) return sendRequest();
      isIntercepted = true;
      return handleRequest(sendRequest, body);
    },
  });
}

/** The first request to `path` fails without reaching the server. */
export function failFirstRequest(path, error = new TransportError('unreachable', 'request lost')) {
  return interceptFirstRequest(path, () => Promise.reject(error));
}

/** The server applies the first request to `path`, but its response never arrives. */
export function dropFirstResponse(path) {
  return interceptFirstRequest(path, async (sendRequest) => {
    await sendRequest();
    throw new TransportError('timeout', 'response lost');
  });
}
