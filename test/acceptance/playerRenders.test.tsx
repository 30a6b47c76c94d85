import type { ComponentProps } from 'react';

import type * as PlayerModule from '../../src/features/session/player/Player';
import { createManualVoiceNote } from '../../src/domain/voiceNote';
import { TICK_INTERVAL_SEC } from '../../src/services/audioOutput/AudioOutput';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const mockOnCommit = jest.fn();

// The real Player, inside a Profiler that reports a render of any of its components.
jest.mock('../../src/features/session/player/Player', () => {
  const { Profiler } = jest.requireActual<typeof import('react')>('react');
  const { Player } = jest.requireActual<typeof PlayerModule>(
    '../../src/features/session/player/Player',
  );
  return {
    Player: (props: ComponentProps<typeof Player>) => (
      <Profiler id="Player" onRender={mockOnCommit}>
        <Player {...props} />
      </Profiler>
    ),
  };
});

/** B breathes 3.2-0.8-4-0, so one phase per 8 s cycle starts between whole seconds. */
async function renderPlayer() {
  const app = await renderApp({ voiceNote: createManualVoiceNote({ noteName: 'B', octave: 3 }) });
  await pressButton('Start session');
  await pressButton('Begin');
  await app.advanceClock(TICK_INTERVAL_SEC);
  return app;
}

/** React would batch all updates of one `advanceClock` call into a single render. */
async function countRenders(app: RenderedApp, durationSec: number) {
  mockOnCommit.mockClear();
  for (let tickIndex = 0; tickIndex < durationSec / TICK_INTERVAL_SEC; tickIndex += 1) {
    await app.advanceClock(TICK_INTERVAL_SEC);
  }
  return mockOnCommit.mock.calls.length;
}

test('the Player renders once a second, plus once per phase between seconds', async () => {
  const app = await renderPlayer();

  expect(await countRenders(app, 16)).toBe(16 + 2);
});

test('the Player does not render in the background', async () => {
  const app = await renderPlayer();

  await app.setAppState('background');

  expect(await countRenders(app, 16)).toBe(0);
});
