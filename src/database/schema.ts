import { appSchema, tableSchema } from '@nozbe/watermelondb';

/**
 * A column is the snake_case form of a domain field, and a column ending in `_at` holds epoch
 * milliseconds. Every change needs a new version and a step in migrations.ts.
 */
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'settings',
      columns: [
        { name: 'language', type: 'string', isOptional: true },
        { name: 'safety_acknowledged', type: 'boolean' },
        { name: 'default_output', type: 'string' },
        { name: 'vibration_default', type: 'boolean' },
        { name: 'start_bell_default', type: 'boolean' },
        { name: 'end_bell_default', type: 'boolean' },
        { name: 'headphone_test_passed_at', type: 'number', isOptional: true },
        { name: 'master_volume', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'entitlements',
      columns: [
        { name: 'plus_owned', type: 'boolean' },
        { name: 'purchase_token', type: 'string', isOptional: true },
        { name: 'verified_at', type: 'number', isOptional: true },
        { name: 'free_custom_used', type: 'number' },
        { name: 'purchase_started_at', type: 'number', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'voice_notes',
      columns: [
        { name: 'source', type: 'string' },
        { name: 'note_name', type: 'string' },
        { name: 'octave', type: 'number' },
        { name: 'semitone_from_a4', type: 'number' },
        { name: 'frequency_hz', type: 'number' },
        { name: 'detected_hz', type: 'number', isOptional: true },
        { name: 'confidence', type: 'number', isOptional: true },
        { name: 'harmonic_amplitudes', type: 'string', isOptional: true },
        { name: 'created_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'presets',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'mood', type: 'string' },
        { name: 'timbre', type: 'string' },
        { name: 'noise', type: 'string' },
        { name: 'noise_level', type: 'number' },
        { name: 'just_tuning', type: 'boolean' },
        { name: 'bowls', type: 'number' },
        { name: 'gong', type: 'number' },
        { name: 'voice_resonance', type: 'number' },
        { name: 'binaural_beat_hz', type: 'number' },
        { name: 'inhale', type: 'number' },
        { name: 'hold1', type: 'number' },
        { name: 'exhale', type: 'number' },
        { name: 'hold2', type: 'number' },
        { name: 'created_at', type: 'number' },
        { name: 'updated_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'session_records',
      columns: [
        { name: 'mode', type: 'string' },
        { name: 'sequence_key', type: 'string', isOptional: true },
        { name: 'preset_id', type: 'string', isOptional: true },
        { name: 'display_name', type: 'string' },
        { name: 'base_hz', type: 'number', isOptional: true },
        { name: 'planned_minutes', type: 'number' },
        { name: 'played_seconds', type: 'number' },
        { name: 'output', type: 'string' },
        { name: 'vibration', type: 'boolean' },
        { name: 'start_bell', type: 'boolean' },
        { name: 'end_bell', type: 'boolean' },
        { name: 'backing_track_id', type: 'string', isOptional: true },
        { name: 'backing_volume', type: 'number' },
        { name: 'state', type: 'string', isIndexed: true },
        { name: 'counted_as_free', type: 'boolean' },
        { name: 'started_at', type: 'number', isIndexed: true },
        { name: 'ended_at', type: 'number', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'backing_tracks',
      columns: [
        { name: 'display_name', type: 'string' },
        { name: 'file_name', type: 'string' },
        { name: 'mime_type', type: 'string' },
        { name: 'duration_sec', type: 'number' },
        { name: 'size_bytes', type: 'number' },
        { name: 'added_at', type: 'number' },
      ],
    }),
  ],
});
