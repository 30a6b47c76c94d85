export const settings = {
  title: 'Settings',
  sessionDefaults: 'Session defaults',
  output: 'Output',
  outputDetails: {
    headphones: 'The full sound, with the binaural beat.',
    speaker: 'For listening out loud, without the beat.',
  },
  headphoneTestPassed: 'Passed',
  plus: {
    title: 'Plus',
    offer: 'Unlimited Custom and your own music.',
    owned: 'Unlocked',
  },
  yourData: 'Your data',
  deleteVoiceData: {
    label: 'Delete voice data',
    title: 'Delete your voice data?',
    message:
      'Your note and its analysis are erased from this phone and from your past sessions. You can find your note again at any time.',
    confirm: 'Delete',
    done: 'Your voice data is deleted.',
    failed: 'Couldn’t delete your voice data. Free up some space and try again.',
    incomplete:
      'Your note is deleted, but traces of it may remain. Free up some space, then delete again.',
  },
  resetApp: {
    label: 'Reset app',
    title: 'Reset the app?',
    message:
      'Your note, presets, history, backing tracks and settings are erased from this phone. This can’t be undone.\n\nIf you bought Plus, “Restore purchase” brings it back at no cost.',
    confirm: 'Erase everything',
    done: 'Everything is erased.',
    failed: 'Couldn’t reset the app, so nothing was erased. Free up some space and try again.',
    incomplete:
      'The app is reset, but some data may remain on the phone. Free up some space, then reset again.',
  },
  about: {
    title: 'About and safety',
    appName: 'Voice Tuned Meditation',
    version: 'Version {{version}}',
    safety: 'Safety',
    privacy: 'Privacy',
    privacyItems: {
      voice: {
        title: 'Your voice is never saved',
        detail:
          'Your hum is analysed on this phone and discarded. Only your note and a few numbers that describe its pitch and timbre are kept.',
      },
      tracking: {
        title: 'No account, ads or tracking',
        detail:
          'The app works offline. It contacts your app store only to show, buy or restore Plus.',
      },
      storage: {
        title: 'Your data stays here',
        detail:
          'Your note, presets, history and tracks are kept out of backups. You can erase them in Settings.',
      },
    },
  },
  licenses: {
    title: 'Open-source notices',
    introduction: 'This app is built on the work of these projects.',
  },
};
