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
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const directory = setUpTemporaryDirectory();

const gapsTable = defineTable('gaps.csv', {
  name: idColumn,
  gapMm: createNullableColumn(integerColumn),
});

function readGaps(content) {
  directory.writeFile('gaps.csv', content);
  return readTable(directory.path, gapsTable);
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

  await writeTable(directory.path, table, rows);

  expect(await readTable(directory.path, table)).toEqual(rows);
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
