import { fillEveryTable } from '../../test/fixtures/sampleRecords';
import { createTestDatabase, executeSql, readAllRows } from '../../test/support/createTestDatabase';
import { deleteAllRecords } from './deleteAllRecords';

test('leaves no row in any table, valid or not', async () => {
  const { database, filePath } = createTestDatabase();
  await fillEveryTable(database);
  executeSql(filePath, "INSERT INTO presets (id, name) VALUES ('corrupt', 5)");

  await deleteAllRecords(database);

  expect(readAllRows(filePath)).toEqual([]);
});
