import { OUTPUTS } from '../../src/domain/sound';
import { getMaxDifference } from '../audio/analysis';
import { measureLoudness } from '../audio/loudness';
import { recordSession } from '../audio/recordSession';
import { renderOnWebEngine } from '../audio/renderOnWebEngine';
import { getFullSound, getProgramSound, LOWEST_NOTE } from '../audio/sounds';
import { getOctaveDensities } from '../audio/spectrum';
import type { StereoAudio } from '../audio/StereoAudio';
import { renderOnNativeEngine } from './nativeEngine';

const OCTAVE_CENTERS_HZ = [63, 125, 250, 500, 1000, 2000, 4000, 8000];
/** The engine adds a node's inputs in the order of their addresses, which changes the last bit. */
const ROUNDING_ERROR = 1e-6;

describe.each(OUTPUTS)('with output %s, the native and the web engine', (output) => {
  let nativeAudio: StereoAudio;
  let webAudio: StereoAudio;

  beforeAll(async () => {
    const { graph, playUntil } = recordSession(getFullSound(LOWEST_NOTE), {
      output,
      durationSec: 55,
      startBell: true,
      endBell: true,
    });
    playUntil(29.9);
    graph.setMasterVolume(60);
    const recording = playUntil(62);
    [nativeAudio, webAudio] = await Promise.all([
      renderOnNativeEngine(recording),
      renderOnWebEngine(recording),
    ]);
  });

  test('produce the same loudness', () => {
    expect(measureLoudness(webAudio)).toBeCloseTo(measureLoudness(nativeAudio), 1);
  });

  test.each(['left', 'right'] as const)('produce the same %s spectrum', (side) => {
    const getDensities = (audio: StereoAudio) =>
      getOctaveDensities(audio[side], audio.sampleRate, OCTAVE_CENTERS_HZ);

    expect(getDensities(webAudio)).toEqual(
      getDensities(nativeAudio).map((densityDb): unknown => expect.closeTo(densityDb, 1)),
    );
  });

  test('produce samples that differ by less than -54 dBFS', () => {
    expect(getMaxDifference(webAudio.left, nativeAudio.left)).toBeLessThan(0.002);
  });
});

test('blocking JavaScript for 2 s at a time changes no sample', async () => {
  const sound = getProgramSound('thirdEye', LOWEST_NOTE);
  const steadySession = recordSession(sound);
  const blockedSession = recordSession(sound);
  while (blockedSession.context.currentTime < 60) {
    blockedSession.context.advanceTime(2);
    blockedSession.graph.scheduleAhead();
  }

  const steadyAudio = await renderOnNativeEngine(steadySession.playUntil(60));
  const blockedAudio = await renderOnNativeEngine(blockedSession.context);

  expect(getMaxDifference(blockedAudio.left, steadyAudio.left)).toBeLessThan(ROUNDING_ERROR);
});
