import { HttpError, type ApiClient, type RequestOptions } from '@alight/core';

import type { AuthService } from './AuthService';

/** Wraps `api` to send the user's ID token, if any, and to retry a 401 once with a new token. */
export function createAuthenticatedApi(api: ApiClient, auth: AuthService): ApiClient {
  async function addIdToken(
    options: RequestOptions,
    isRefreshForced: boolean,
  ): Promise<RequestOptions> {
    const idToken = await auth.findIdToken({ isRefreshForced });
    return idToken ? { ...options, headers: { Authorization: `Bearer ${idToken}` } } : options;
  }

  async function sendAuthenticated<T>(
    sendRequest: (options: RequestOptions) => Promise<T>,
    options: RequestOptions = {},
  ): Promise<T> {
    try {
      return await sendRequest(await addIdToken(options, false));
    } catch (error) {
      // The SDK checks expiry against the device clock, so the server can reject a cached token.
      if (error instanceof HttpError && error.status === 401) {
        return sendRequest(await addIdToken(options, true));
      }
      throw error;
    }
  }

  return {
    getJson: (path, schema, options) =>
      sendAuthenticated(
        (authenticatedOptions) => api.getJson(path, schema, authenticatedOptions),
        options,
      ),
    postJson: (path, body, schema, options) =>
      sendAuthenticated(
        (authenticatedOptions) => api.postJson(path, body, schema, authenticatedOptions),
        options,
      ),
  };
}
