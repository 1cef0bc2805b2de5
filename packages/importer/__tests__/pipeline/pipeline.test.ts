import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { decodePackedData } from '@alight/routing';

import { importNetwork } from '../../src/pipeline/importNetwork';
import { packNetwork } from '../../src/pipeline/packNetwork';
import { summarizeNetwork } from '../../src/pipeline/summarizeNetwork';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const temporaryDirectory = setUpTemporaryDirectory();

function createDataset(name, content) {
  const readContent = (directory) => readFileSync(join(directory, 'table.csv'), 'utf8');
  const writeContent = (directory, text) => writeFileSync(join(directory, 'table.csv'), text);
  return {
    name,
    importSource: async ({ outputDirectory }) => writeContent(outputDirectory, content),
    summarizeTables: async ({ inputDirectory, outputDirectory }) =>
      writeContent(outputDirectory, `summary of ${readContent(inputDirectory)}`),
    packTables: jest.fn(async ({ inputDirectory, isApproximate }) => ({
      content: readContent(inputDirectory),
      isApproximate,
    })),
  };
}

let options;
beforeEach(async () => {
  const rootDirectory = temporaryDirectory.path;
  options = { rootDirectory, datasets: [createDataset('timetable', 'winter')] };
  await importNetwork(rootDirectory, options);
  await summarizeNetwork(options);
});

async function packTimetable(overrides = {}) {
  const { packedDirectory, networkName } = await packNetwork({ ...options, ...overrides });
  return { networkName, ...decodePackedData(readFileSync(join(packedDirectory, 'timetable.bin'))) };
}

test('packs the full tables when they exist', async () => {
  expect(await packTimetable()).toEqual({
    networkName: 'full',
    content: 'winter',
    isApproximate: false,
  });
});

test('packs the built-in tables on a fresh clone', async () => {
  rmSync(join(options.rootDirectory, '.data'), { recursive: true });

  expect(await packTimetable()).toEqual({
    networkName: 'built-in',
    content: 'summary of winter',
    isApproximate: true,
  });
});

test('useBuiltIn ignores the full tables', async () => {
  expect((await packTimetable({ useBuiltIn: true })).networkName).toBe('built-in');
});

test('skips a dataset whose packed file is up to date', async () => {
  await packTimetable();
  await packTimetable();

  expect(options.datasets[0].packTables).toHaveBeenCalledTimes(1);
});

test('packs again after an import', async () => {
  await packTimetable();

  await importNetwork(options.rootDirectory, {
    ...options,
    datasets: [createDataset('timetable', 'late spring')],
  });

  expect((await packTimetable()).content).toBe('late spring');
});

test("a failure in a later dataset leaves every dataset's previous tables", async () => {
  const failingDataset = {
    name: 'stations',
    importSource: () => Promise.reject(new Error('malformed')),
  };
  const datasets = [createDataset('timetable', 'spring'), failingDataset];

  await expect(importNetwork(options.rootDirectory, { ...options, datasets })).rejects.toThrow(
    'malformed',
  );

  expect((await packTimetable()).content).toBe('winter');
});

test('a source directory with no timetable gets an error that names the file', async () => {
  const { rootDirectory } = options;

  await expect(importNetwork(rootDirectory, { rootDirectory })).rejects.toThrow(
    'gtfs/london.zip: cannot be read as a zip archive',
  );
});
