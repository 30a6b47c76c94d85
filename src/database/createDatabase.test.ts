import { buildSessionFields } from '../../test/fixtures/sampleRecords';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { createSessionRecord, listSessionRecords, updateSessionRecord } from './sessionRepository';

test('completes overlapping writes in call order with every timer frozen', async () => {
  jest.useFakeTimers();
  const { database } = createTestDatabase();
  const { id } = await createSessionRecord(database, buildSessionFields());

  await Promise.all(
    [10, 20, 30].map((playedSeconds) => updateSessionRecord(database, id, { playedSeconds })),
  );

  expect(await listSessionRecords(database)).toMatchObject([{ playedSeconds: 30 }]);
});
