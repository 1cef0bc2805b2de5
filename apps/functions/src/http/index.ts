export * from './bodySize';
export * from './errors';
export * from './parseInput';
export * from './sendError';
