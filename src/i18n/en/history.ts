export const history = {
  title: 'History',
  lastSevenDays: 'Last 7 days',
  chartFailed: 'Couldn’t load your minutes.',
  today: 'Today',
  yesterday: 'Yesterday',
  dayPattern: 'EEEE, MMMM\u00a0d',
  dayWithYearPattern: 'MMMM d, y',
  weekdays: { sun: 'S', mon: 'M', tue: 'T', wed: 'W', thu: 'T', fri: 'F', sat: 'S' },
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  loading: 'Loading your sessions',
  empty: {
    title: 'No sessions yet',
    message: 'Start a session and it will appear here, with your minutes for the week.',
  },
  loadFailed: {
    title: 'Couldn’t load your history',
    message: 'Nothing has been deleted.\nTry again, or restart the app.',
  },
  olderFailed: 'Couldn’t load older sessions.',
  clear: {
    label: 'Clear history',
    title: 'Clear your history?',
    message: 'All past sessions are erased from this phone. Your note and presets stay.',
    confirm: 'Clear',
    failed: 'Couldn’t clear your history. Free up some space and try again.',
  },
};
