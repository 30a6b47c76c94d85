import { readFileSync } from 'node:fs';

import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import { DEFAULT_NOTE, type Note, NOTE_NAMES, OCTAVES } from '../../src/domain/notes';
import { type CustomSettings, customSettingsSchema } from '../../src/domain/presets';
import { SEQUENCE_KEYS, type SequenceKey } from '../../src/domain/sequences';
import {
  createCustomPlan,
  createSequencePlan,
  createVoicePlan,
  SESSION_MINUTES_RANGE,
  type SessionPlan,
} from '../../src/domain/sessionConfig';
import { type Output, OUTPUTS, type SoundConfig } from '../../src/domain/sound';
import { createManualVoiceNote } from '../../src/domain/voiceNote';

const ENGINES = ['native', 'web'] as const;
/** Shorter than a session in the app, for a quick listen. */
const MIN_MINUTES = 0.25;

export type Engine = (typeof ENGINES)[number];

export interface RenderRequest {
  engine: Engine;
  filePath: string;
  sound: SoundConfig;
  durationSec: number;
  output: Output;
  startBell: boolean;
  endBell: boolean;
  seed: number;
}

interface Flags extends Pick<
  RenderRequest,
  'engine' | 'output' | 'startBell' | 'endBell' | 'seed'
> {
  file: string;
  sequence?: SequenceKey;
  voice?: true;
  preset?: CustomSettings;
  note: Note;
  minutes?: number;
}

function parseNote(text: string): Note {
  const notes = OCTAVES.flatMap((octave) => NOTE_NAMES.map((noteName) => ({ noteName, octave })));
  const name = text.toUpperCase().replace('♯', '#');
  const note = notes.find(({ noteName, octave }) => `${noteName}${octave}` === name);
  if (!note) throw new InvalidArgumentError('Expected a note from C2 to B5, such as A3 or F#3.');
  return note;
}

function parseMinutes(text: string): number {
  const minutes = Number(text);
  if (minutes >= MIN_MINUTES && minutes <= SESSION_MINUTES_RANGE.max) return minutes;
  throw new InvalidArgumentError(
    `Expected a number from ${MIN_MINUTES} to ${SESSION_MINUTES_RANGE.max}.`,
  );
}

function parseSeed(text: string): number {
  if (/^\d{1,9}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected an integer from 0 to 999999999.');
}

function readPreset(filePath: string): CustomSettings {
  try {
    return customSettingsSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new InvalidArgumentError(`Expected a JSON file with Custom mode's settings.\n${reason}`);
  }
}

function createPlan({ sequence, voice, preset, note }: Flags): SessionPlan | null {
  const voiceNote = createManualVoiceNote(note);
  if (sequence) return createSequencePlan(sequence, voiceNote);
  if (preset) return createCustomPlan(preset, null, voiceNote);
  return voice ? createVoicePlan(voiceNote) : null;
}

/** Reports a bad argument through `command`, which by default prints it and exits. */
export function parseRenderArguments(
  userArguments: string[],
  command = new Command(),
): RenderRequest {
  const flags = command
    .name('npm run render --')
    .description('Writes a session at master volume 100 to a WAV file.')
    .addOption(new Option('--sequence <key>', 'render a sequence').choices(SEQUENCE_KEYS))
    .addOption(new Option('--voice', 'render voice mode').conflicts('sequence'))
    .addOption(
      new Option('--preset <path>', 'render Custom mode from a JSON file')
        .argParser(readPreset)
        .conflicts(['sequence', 'voice']),
    )
    .addOption(
      new Option('--note <note>', 'voice note').argParser(parseNote).default(DEFAULT_NOTE, 'A3'),
    )
    .option('--minutes <number>', 'length (default: the suggested length)', parseMinutes)
    .addOption(
      new Option('--output <output>', 'output mode').choices(OUTPUTS).default('headphones'),
    )
    .addOption(new Option('--engine <engine>', 'audio engine').choices(ENGINES).default('native'))
    .option('--start-bell', 'ring the bell at the start', false)
    .option('--end-bell', 'ring the bell at the end', false)
    .option('--seed <integer>', 'seed of the random strikes, drift and noise', parseSeed, 1)
    .requiredOption('--file <path>', 'WAV file to write')
    .parse(userArguments, { from: 'user' })
    .opts<Flags>();

  const plan =
    createPlan(flags) ?? command.error('error: specify one of --sequence, --voice and --preset');
  const { engine, file, output, startBell, endBell, seed, minutes = plan.plannedMinutes } = flags;
  const durationSec = minutes * 60;
  return {
    engine,
    filePath: file,
    sound: plan.sound,
    durationSec,
    output,
    startBell,
    endBell,
    seed,
  };
}
