export * from './cycleRoute';
