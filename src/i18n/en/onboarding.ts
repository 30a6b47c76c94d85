export const onboarding = {
  title: 'Meditation tuned to\u00a0your voice',
  subtitle: 'No account. Nothing leaves this phone.',
  continue: 'Continue',
  safety: {
    volume: {
      title: 'Keep the volume comfortable',
      detail: 'Start low. Gentle is enough.',
    },
    driving: {
      title: 'Never while driving',
      detail: 'Or whenever you need your full attention.',
    },
    medical: {
      title: 'Not a medical device',
      detail: 'It does not diagnose or treat any condition.',
    },
  },
};
