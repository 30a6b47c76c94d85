import { getNextStatus, type SessionCommand, type SessionStatus } from './getNextStatus';

const COMMANDS: SessionCommand[] = [
  'pause',
  'resume',
  'stop',
  'finish',
  'terminate',
  'interruption',
  'disconnect',
];

test.each(['finished', 'stopped'] as const)('no command leaves the state %s', (state) => {
  const status: SessionStatus = { state, pauseReason: null };

  expect(COMMANDS.filter((command) => getNextStatus(status, command) !== status)).toEqual([]);
});

test('a disconnect replaces the reason of an earlier pause', () => {
  const status = getNextStatus({ state: 'paused', pauseReason: 'user' }, 'disconnect');

  expect(status).toEqual({ state: 'paused', pauseReason: 'disconnect' });
});

test.each(['pause', 'interruption'] as const)('%s keeps the reason disconnect', (command) => {
  const status = getNextStatus({ state: 'paused', pauseReason: 'disconnect' }, command);

  expect(status).toEqual({ state: 'paused', pauseReason: 'disconnect' });
});
