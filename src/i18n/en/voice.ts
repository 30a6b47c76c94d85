export const voice = {
  title: 'Your Vibration',
  history: 'History',
  record: 'Record',
  pickByHand: 'Pick by hand',
  startSession: 'Start session',
  empty: {
    title: 'No note yet',
    message: 'Hum for twelve seconds and every sound will be tuned to you.',
  },
  source: {
    recorded: 'From your voice · {{cycleSec}}-second breath',
    manual: 'Picked by hand · {{cycleSec}}-second breath',
  },
  recording: {
    title: 'Record',
    starting: {
      title: 'Get comfortable',
      message: 'The microphone listens only to find your note.',
    },
    leadIn: {
      title: 'Take a breath',
      message: 'Then hum one tone that feels easy.',
    },
    listening: {
      title: 'Keep humming',
      message: 'One easy tone. Breathe when you need to.',
    },
    timeLeft: 'Time left',
    hearing: 'Hearing {{note}}',
    waiting: 'Listening…',
    privacy: 'Analysed on this phone, never saved',
  },
  result: {
    title: 'This is your note',
    tuning: '{{note}} at A = 432 Hz',
    confidence: 'Confidence',
    hummed: 'You hummed {{frequency}}',
    timbre: 'Your timbre',
    hear: 'Hear your tone',
    stop: 'Stop the tone',
    use: 'Use this note',
  },
  failures: {
    tooQuiet: {
      title: 'That was too quiet',
      message: 'Hold the phone closer and hum a little louder.',
    },
    unsteady: {
      title: 'Couldn’t hear a steady tone — try again',
      message: 'Stay on one easy pitch, somewhere quiet.',
    },
    interrupted: {
      title: 'Recording interrupted',
      message: 'Nothing was kept. Try again when you have a quiet moment.',
    },
    unavailable: {
      title: 'Microphone unavailable',
      message: 'A call or another app may be using it. Try again when it is free.',
    },
    denied: {
      title: 'Microphone access needed',
      message:
        'The app listens for twelve seconds to find your note. The sound is never saved and never leaves this phone.',
    },
    blocked: {
      title: 'Microphone access is off',
      message:
        'Turn it on in your phone’s settings to find your note. The sound is never saved and never leaves this phone.',
    },
  },
  allowMicrophone: 'Allow microphone',
  openSettings: 'Open settings',
  settingsUnavailable: 'Couldn’t open the settings. Open them from your home screen.',
  pick: {
    title: 'Pick your note',
    note: 'Note',
    octave: 'Octave',
    preview: 'Preview',
  },
};
