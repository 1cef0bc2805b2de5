export type { NetworkName } from './pipeline/directories';
export { packNetwork, type PackOptions, type PackResult } from './pipeline/packNetwork';
