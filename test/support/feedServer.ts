import { startLoopbackServer } from './loopbackServer';

/** A loopback server for `HttpLiveFeed`. A path with no response set gets an empty array. */
export async function startFeedServer() {
  const handlersByUrlSubstring = new Map();
  const requests = [];

  const server = await startLoopbackServer((request, response) => {
    requests.push(request);
    const urlSubstring = [...handlersByUrlSubstring.keys()].findLast((key) =>
      request.url.includes(key),
    );
    if (urlSubstring) handlersByUrlSubstring.get(urlSubstring)(response);
    else response.end('[]');
  });

  const setHandler = (urlSubstring, handleRequest) =>
    handlersByUrlSubstring.set(urlSubstring, handleRequest);

  return {
    ...server,
    requests,
    setHandler,
    setResponse: (urlSubstring, body, { status = 200, headers = {} } = {}) =>
      setHandler(urlSubstring, (response) =>
        response
          .writeHead(status, headers)
          .end(typeof body === 'string' ? body : JSON.stringify(body)),
      ),
  };
}
