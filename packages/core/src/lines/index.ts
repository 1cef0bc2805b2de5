export * from './lineInfo';
export * from './mode';
