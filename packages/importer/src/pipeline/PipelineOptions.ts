import type { Dataset } from '../Dataset';

export interface PipelineOptions {
  /** Defaults to every dataset. */
  datasets?: Dataset[];
  /** Holds `data/network` and `.data`. Defaults to the repository. */
  rootDirectory?: string;
  reportProgress?: (message: string) => void;
}
