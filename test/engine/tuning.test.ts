import type { Output, SoundConfig } from '../../src/domain/sound';
import {
  convertGainToDecibels,
  getToneAmplitude,
  measureFrequency,
  sliceAudio,
} from '../audio/analysis';
import { recordSession } from '../audio/recordSession';
import {
  BASE_NOTES,
  formatNote,
  getProgramSound,
  HIGHEST_NOTE,
  LOWEST_NOTE,
  PROGRAM_NAMES,
} from '../audio/sounds';
import type { StereoAudio } from '../audio/StereoAudio';
import { renderOnNativeEngine } from './nativeEngine';

async function renderOpening(sound: SoundConfig, output: Output) {
  const recording = recordSession({ ...sound, noise: 'off' }, { output }).playUntil(10);
  return sliceAudio(await renderOnNativeEngine(recording), 4.5);
}

describe.each(BASE_NOTES.map((note) => [formatNote(note), note] as const))('on %s', (_, note) => {
  const sound = getProgramSound('voice', note);
  const { baseHz, binauralBeatHz } = sound;

  test('the base and the beat are within 0.05 Hz on headphones', async () => {
    const { left, right, sampleRate } = await renderOpening(sound, 'headphones');

    const leftHz = measureFrequency(left, sampleRate, baseHz);
    const rightHz = measureFrequency(right, sampleRate, baseHz + binauralBeatHz);
    expect(Math.abs(leftHz - baseHz)).toBeLessThan(0.05);
    expect(Math.abs(rightHz - leftHz - binauralBeatHz)).toBeLessThan(0.05);
  });

  test('the base is within 0.05 Hz on the speaker', async () => {
    const { left, sampleRate } = await renderOpening(sound, 'speaker');

    expect(Math.abs(measureFrequency(left, sampleRate, baseHz) - baseHz)).toBeLessThan(0.05);
  });
});

function getSeparationDb(audio: StereoAudio, side: 'left' | 'right', frequencyHz: number) {
  const oppositeSide = side === 'left' ? 'right' : 'left';
  return convertGainToDecibels(
    getToneAmplitude(audio[side], audio.sampleRate, frequencyHz) /
      getToneAmplitude(audio[oppositeSide], audio.sampleRate, frequencyHz),
  );
}

describe.each([LOWEST_NOTE, HIGHEST_NOTE])('on $noteName$octave', (note) => {
  test.each(PROGRAM_NAMES)(
    'each binaural tone of %s is 40 dB lower in the other ear',
    async (name) => {
      const sound = getProgramSound(name, note);

      const audio = await renderOpening(sound, 'headphones');

      expect(getSeparationDb(audio, 'left', sound.baseHz)).toBeGreaterThan(40);
      expect(getSeparationDb(audio, 'right', sound.baseHz + sound.binauralBeatHz)).toBeGreaterThan(
        40,
      );
    },
  );

  test('Speaker mode has no second binaural tone', async () => {
    const sound = getProgramSound('voice', note);

    const { right, sampleRate } = await renderOpening(sound, 'speaker');

    expect(getToneAmplitude(right, sampleRate, sound.baseHz + sound.binauralBeatHz)).toBeLessThan(
      1e-4,
    );
  });
});
