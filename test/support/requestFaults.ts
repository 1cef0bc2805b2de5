import { HttpError } from '@alight/core';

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
