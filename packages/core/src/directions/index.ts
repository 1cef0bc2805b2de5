export * from './directionStep';
export * from './formatDistance';
export * from './formatInstruction';
