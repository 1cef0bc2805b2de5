import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  booleanColumn,
  createListColumn,
  createNullableColumn,
  defineTable,
  idColumn,
  integerColumn,
  readTable,
  writeTable,
} from '../../src/tables';

const gapsTable = defineTable('gaps.csv', {
  name: idColumn,
  gapMm: createNullableColumn(integerColumn),
});

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'alight-tables-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function readGaps(content) {
  writeFileSync(join(directory, 'gaps.csv'), content);
  return readTable(directory, gapsTable);
}

test('a written table reads back unchanged', async () => {
  const table = defineTable('lifts.csv', {
    name: idColumn,
    isWorking: booleanColumn,
    gapMm: createNullableColumn(integerColumn),
    liftIds: createListColumn(idColumn),
  });
  const rows = [
    { name: 'Bank, "Walbrook"', isWorking: true, gapMm: 0, liftIds: ['Lift 1', 'Lift 2'] },
    { name: 'King’s Cross', isWorking: false, gapMm: null, liftIds: [] },
  ];

  await writeTable(directory, table, rows);

  expect(await readTable(directory, table)).toEqual(rows);
});

test.each([
  ['a byte order mark', '\uFEFFname,gapMm\nBank,85\n'],
  ['mixed line endings', 'name,gapMm\r\nBank,85\n\n'],
  ['spaces around cells', 'name, gapMm\n "Bank" , 85\n'],
  ['empty rows', 'name,gapMm\n\nBank,85\n,\n'],
  ['reordered and extra columns', 'gapMm,note,name\n85,curved,Bank\n'],
])('reads a file with %s', async (_description, content) => {
  expect(await readGaps(content)).toEqual([{ name: 'Bank', gapMm: 85 }]);
});

test.each([
  [
    'name,gapMm\nBank,85\n\nOval,wide\n',
    'row 4, column gapMm: expected an integer, received "wide"',
  ],
  ['name,gapMm\nBank\n', 'row 2, column gapMm: expected 2 cells, received 1'],
  ['name\nBank\n', 'row 2, column gapMm: missing from the header'],
  ['name,gapMm,gapMm\n', 'row 1, column gapMm: duplicate column name'],
  ['name,gapMm\nBank,"85', 'row 2, column gapMm: Quote Not Closed'],
  [Buffer.from('name,gapMm\nCafé,85\n', 'latin1'), 'row 2, column name: expected UTF-8 text'],
  ['', 'row 1: expected a header'],
])('names the file, row and column of malformed input %#', async (content, expectedMessage) => {
  await expect(readGaps(content)).rejects.toThrow(`gaps.csv, ${expectedMessage}`);
});
