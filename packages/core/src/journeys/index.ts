export * from './api';
export * from './disruptions';
export * from './journey';
export * from './journeyRequest';
export * from './leg';
export * from './skippedCalls';
export * from './travelOptions';
