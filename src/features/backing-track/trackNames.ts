export const MIME_TYPE_BY_EXTENSION = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  wav: 'audio/wav',
  ogg: 'audio/ogg',
} as const;

export type TrackExtension = keyof typeof MIME_TYPE_BY_EXTENSION;

const TRACK_EXTENSIONS = Object.keys(MIME_TYPE_BY_EXTENSION) as TrackExtension[];

export interface TrackName {
  title: string;
  extension: TrackExtension;
}

/** Returns null when `pickedName` has no supported extension. */
export function parseTrackName(pickedName: string): TrackName | null {
  // iOS stores accented letters decomposed, which would make equal names compare as different.
  const name = pickedName.normalize('NFC').replace(/\s+/g, ' ').trim();
  const extension = TRACK_EXTENSIONS.find((candidate) =>
    name.toLowerCase().endsWith(`.${candidate}`),
  );
  if (!extension) return null;
  return { title: name.slice(0, name.lastIndexOf('.')).trim() || name, extension };
}

/** Numbers a repeated title: "Rain", "Rain (2)", "Rain (3)". */
export function getUniqueTitle(title: string, existingTitles: readonly string[]): string {
  let uniqueTitle = title;
  for (let copyNumber = 2; existingTitles.includes(uniqueTitle); copyNumber += 1) {
    uniqueTitle = `${title} (${copyNumber})`;
  }
  return uniqueTitle;
}
