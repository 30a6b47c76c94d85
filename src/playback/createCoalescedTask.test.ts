import { flushPromises } from '../../test/support/flushPromises';
import { createCoalescedTask } from './createCoalescedTask';

test('requests made before a run starts share it', async () => {
  const runTask = jest.fn(() => Promise.resolve());
  const requestRun = createCoalescedTask(runTask);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('a request made during a run starts another one after it', async () => {
  const resolvers: (() => void)[] = [];
  const requestRun = createCoalescedTask(() => new Promise((resolve) => resolvers.push(resolve)));
  void requestRun();
  await flushPromises();

  void requestRun();
  await flushPromises();
  const runCountWhilePending = resolvers.length;
  resolvers[0]?.();
  await flushPromises();

  expect([runCountWhilePending, resolvers.length]).toEqual([1, 2]);
});
