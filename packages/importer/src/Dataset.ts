import type { DatasetName } from '@alight/routing';

export interface ImportContext {
  /** The directory given to `data:import`. */
  sourceDirectory: string;
  /** Empty. It replaces the dataset's full tables only if the step succeeds. */
  outputDirectory: string;
  /** The full tables of a dataset that comes earlier in `DATASETS`. */
  getFullDirectory: (datasetName: DatasetName) => string;
}

export interface SummarizeContext {
  /** The dataset's full tables. */
  inputDirectory: string;
  /** Empty. It replaces the dataset's built-in tables only if the step succeeds. */
  outputDirectory: string;
  getFullDirectory: (datasetName: DatasetName) => string;
}

export interface PackContext {
  /** The dataset's tables in the network that is being packed. */
  inputDirectory: string;
  /** The tables of one of `packDependencies`, in the same network. */
  getInputDirectory: (datasetName: DatasetName) => string;
  /** True for the built-in network. */
  isApproximate: boolean;
}

/** One part of the network, and the three pipeline steps that produce it. */
export interface Dataset {
  name: DatasetName;
  /** Other datasets whose tables `packTables` reads. A change to one of them repacks this dataset. */
  packDependencies?: DatasetName[];
  importSource(context: ImportContext): Promise<void>;
  summarizeTables(context: SummarizeContext): Promise<void>;
  /** Returns the value that the functions load. See `encodePackedData`. */
  packTables(context: PackContext): Promise<object>;
}
