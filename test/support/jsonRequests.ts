/**
 * Sends each request on a new connection. A render can block the event loop past the server's
 * keep-alive timeout, after which a pooled socket fails with "other side closed".
 */
export function sendJson(url, body, { headers = {}, method = 'POST' } = {}) {
  return fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
}

/** Returns the response body of an emulator's REST API, or throws if the status is not 2xx. */
export async function callEmulatorApi(url, body, options = {}) {
  const response = await sendJson(url, body, options);
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
