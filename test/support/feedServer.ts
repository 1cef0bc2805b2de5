import { once } from 'node:events';
import { createServer } from 'node:http';

/** A loopback server for `HttpLiveFeed`. A path with no response set gets an empty array. */
export async function startFeedServer() {
  const handlersByPathPart = new Map();
  const requests = [];

  const server = createServer((request, response) => {
    requests.push(request);
    const pathPart = [...handlersByPathPart.keys()].findLast((part) => request.url.includes(part));
    if (pathPart) handlersByPathPart.get(pathPart)(response);
    else response.end('[]');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const setHandler = (pathPart, handleRequest) => handlersByPathPart.set(pathPart, handleRequest);

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    setHandler,
    setResponse: (pathPart, body, { status = 200, headers = {} } = {}) =>
      setHandler(pathPart, (response) =>
        response
          .writeHead(status, headers)
          .end(typeof body === 'string' ? body : JSON.stringify(body)),
      ),
    stopServer: () => server.close().closeAllConnections(),
  };
}
