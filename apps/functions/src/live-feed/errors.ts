/** The message never includes the query string, which holds the key. */
export class FeedError extends Error {
  override readonly name: string = 'FeedError';
}

/** The request was not sent, to stay within the feed's rate limit. */
export class FeedThrottledError extends FeedError {
  override readonly name = 'FeedThrottledError';
}
