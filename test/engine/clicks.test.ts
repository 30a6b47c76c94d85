import { createRange } from '../../src/domain/math';
import { MOODS, OUTPUTS, type SoundConfig, TIMBRES } from '../../src/domain/sound';
import { createSoundPreview } from '../../src/synthesis/createSoundPreview';
import { buildNoise } from '../../src/synthesis/layers/noise';
import { playNoteTone } from '../../src/synthesis/playNoteTone';
import { getPeak, getRms, sliceAudio } from '../audio/analysis';
import { getClickLevel, MAX_CLICK_LEVEL } from '../audio/loudness';
import { RecordingContext } from '../audio/RecordingContext';
import { recordLayer } from '../audio/recordLayer';
import { recordSession } from '../audio/recordSession';
import { getTonalSound, HIGHEST_NOTE, LOWEST_NOTE, UNGUIDED_BREATH } from '../audio/sounds';
import { renderOnNativeEngine } from './nativeEngine';

type Session = ReturnType<typeof recordSession>;

const FRAME_SEC = 1 / 60;

const SESSION_ACTIONS: Record<string, (session: Session) => void> = {
  'a pause and a resume': ({ context, graph, playUntil }) => {
    playUntil(graph.fadeOut());
    context.suspend();
    context.resume();
    graph.fadeIn();
  },
  'a resume during the fade of a pause': ({ graph, playUntil }) => {
    graph.fadeOut();
    playUntil(5.07);
    graph.fadeIn();
  },
  'a stop': ({ context, graph, playUntil }) => {
    playUntil(graph.fadeOut());
    graph.dispose();
    context.advanceTime(1);
  },
  'a dragged volume slider': ({ graph, playUntil }) => {
    for (const step of createRange(90)) {
      graph.setMasterVolume((step * 37) % 101);
      playUntil(5 + step * FRAME_SEC);
    }
  },
  'a switch to each output': ({ graph, playUntil }) => {
    graph.setOutput('speaker');
    playUntil(6);
    graph.setOutput('headphones');
  },
};

describe.each([LOWEST_NOTE, HIGHEST_NOTE])('on $noteName$octave', (note) => {
  describe.each(OUTPUTS)('with output %s', (output) => {
    test('the start, the loop boundaries and the end have no click', async () => {
      const { playUntil } = recordSession(getTonalSound(note), { output, durationSec: 10 });

      const audio = await renderOnNativeEngine(playUntil(16));

      expect(getClickLevel(audio)).toBeLessThan(MAX_CLICK_LEVEL);
    });

    test.each(Object.entries(SESSION_ACTIONS))('%s has no click', async (_, runAction) => {
      const session = recordSession(getTonalSound(note), { output });
      session.playUntil(5);
      runAction(session);

      const audio = await renderOnNativeEngine(session.playUntil(7));

      expect(getClickLevel(audio)).toBeLessThan(MAX_CLICK_LEVEL);
    });
  });

  test('a note tone that is cut short has no click', async () => {
    const context = new RecordingContext();
    const { baseHz: frequencyHz } = getTonalSound(note);
    const tone = playNoteTone(context, {
      frequencyHz,
      harmonicAmplitudes: null,
      channel: 'both',
      masterVolume: 100,
    });
    context.advanceTime(1);
    context.advanceTime(tone.fadeOut() - context.currentTime);
    tone.dispose();
    context.advanceTime(0.5);

    expect(getClickLevel(await renderOnNativeEngine(context))).toBeLessThan(MAX_CLICK_LEVEL);
  });
});

test.each<[string, (step: number) => Partial<SoundConfig>]>([
  ['the beat', (step) => ({ binauralBeatHz: 1 + (step % 59) / 2 })],
  ['voice resonance', (step) => ({ voiceResonance: (step * 10) % 110 })],
  ['the bowls and the gong', (step) => ({ bowls: step % 40, gong: step % 40 })],
  [
    'the breath',
    (step) => ({ breath: { inhale: (step % 25) / 2, hold1: 0, exhale: 4, hold2: 0 } }),
  ],
  ['mood and timbre', (step) => ({ mood: MOODS[step % 3], timbre: TIMBRES[step % 2] })],
])('the Custom preview has no click while %s changes on every frame', async (_, getChanges) => {
  const context = new RecordingContext();
  const sound = getTonalSound(HIGHEST_NOTE);
  const preview = createSoundPreview(context, {
    sound,
    output: 'headphones',
    masterVolume: 100,
    seed: 1,
  });
  context.advanceTime(3.5);
  for (const step of createRange(80)) {
    preview.updateSound({ ...sound, ...getChanges(step) });
    context.advanceTime(FRAME_SEC);
  }
  context.advanceTime(1);

  expect(getClickLevel(await renderOnNativeEngine(context))).toBeLessThan(MAX_CLICK_LEVEL);
});

test('brown noise has no step at a loop boundary', async () => {
  const params = { color: 'brown', breath: UNGUIDED_BREATH, isStereo: true } as const;
  const { context } = recordLayer((graph) => buildNoise(graph, params), 6);

  const { left, right } = sliceAudio(await renderOnNativeEngine(context), 0.5, 5.5);

  for (const samples of [left, right]) {
    const steps = samples.subarray(1).map((sample, index) => sample - (samples[index] ?? 0));
    expect(getPeak(steps) / getRms(steps)).toBeLessThan(4.5);
  }
});

test('the click detector finds the step of an immediate mute', async () => {
  const { graph, playUntil } = recordSession(getTonalSound(LOWEST_NOTE));
  playUntil(5);
  graph.mute();

  const audio = await renderOnNativeEngine(playUntil(6));

  expect(getClickLevel(audio)).toBeGreaterThan(10 * MAX_CLICK_LEVEL);
});
