import { Model } from '@nozbe/watermelondb';

// Models declare no fields, because repositories return validated domain objects instead.

export class SettingsModel extends Model {
  static override table = 'settings';
}

export class EntitlementModel extends Model {
  static override table = 'entitlements';
}

export class VoiceNoteModel extends Model {
  static override table = 'voice_notes';
}

export class PresetModel extends Model {
  static override table = 'presets';
}

export class SessionRecordModel extends Model {
  static override table = 'session_records';
}

export class BackingTrackModel extends Model {
  static override table = 'backing_tracks';
}

export const MODEL_CLASSES = [
  SettingsModel,
  EntitlementModel,
  VoiceNoteModel,
  PresetModel,
  SessionRecordModel,
  BackingTrackModel,
];
