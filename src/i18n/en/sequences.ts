export const sequences = {
  title: 'Sequences',
  subtitle: 'Eight journeys, all tuned to your {{note}}',
  subtitleWithoutNote: 'Tuned to {{note}} until you find your note',
  cardLabel: '{{name}}, {{length}}, {{breath}} breath',
  items: {
    sleep: {
      name: 'Sleep and Regeneration',
      description: 'A low, warm wash that slowly dies away.',
    },
    focus: {
      name: 'Focus',
      description: 'Clear, even tones over soft noise, with no strikes.',
    },
    deepMeditation: {
      name: 'Deep Meditation',
      description: 'Warm chords, long bowls and a distant gong.',
    },
    grounding: {
      name: 'Grounding',
      description: 'Open fifths and a deep gong over a low rumble.',
    },
    thirdEye: {
      name: 'Third Eye',
      description: 'High, pure overtones with singing bowls in front.',
    },
    lightActivation: {
      name: 'Light Activation',
      description: 'A bright major chord with a quick shimmer.',
    },
    flow: {
      name: 'Flow',
      description: 'Wide harmonies that swell like waves.',
    },
    heartHarmony: {
      name: 'Heart Harmony',
      description: 'A close, warm chord with gentle bowls.',
    },
  },
};
