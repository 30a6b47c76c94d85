export const backingTrack = {
  title: 'Backing track',
  none: 'None',
  noneDetail: 'Only the sound of the session',
  listTitle: 'Your tracks',
  listCaption: 'A track loops under the session, with its own volume.',
  details: '{{duration}} · {{megabytes, number(maximumFractionDigits: 1)}}\u00A0MB',
  add: 'Add a track',
  copying: 'Copying to the app…',
  loading: 'Loading your tracks',
  empty: {
    title: 'Bring your own music',
    message:
      'Add an MP3, M4A, WAV or OGG file of up to {{limit}}\u00A0MB. It never leaves your phone.',
  },
  loadFailed: {
    title: 'Couldn’t load your tracks',
    message: 'Nothing has been deleted.',
  },
  deletion: {
    label: 'Delete: {{name}}',
    title: 'Delete this track?',
    message: '“{{name}}” will be removed from the app. Your original file stays where it is.',
    recordKept: 'Couldn’t delete the track. Free up some space and try again.',
    fileKept: 'Track removed. Its space will be freed the next time the app starts.',
  },
  failures: {
    unsupported: {
      title: 'This file type isn’t supported',
      detail: 'Choose an MP3, M4A, WAV or OGG file.',
    },
    tooLarge: { title: 'This file is too large', detail: 'Choose one of up to {{limit}}\u00A0MB.' },
    empty: { title: 'This file is empty', detail: 'Download it again or choose another one.' },
    corrupt: {
      title: 'This file can’t be played',
      detail: 'It is damaged or isn’t audio. Choose another one.',
    },
    unreadable: {
      title: 'Couldn’t read this file',
      detail: 'If it’s in the cloud, download it to your phone first.',
    },
    diskFull: {
      title: 'Not enough space',
      detail: 'Free up some space on your phone and try again.',
    },
    saveFailed: { title: 'Couldn’t save the track', detail: 'Free up some space and try again.' },
    pickerFailed: {
      title: 'Couldn’t open the file',
      detail: 'Try again, or choose it from another location.',
    },
  },
};
