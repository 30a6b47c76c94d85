import type { history as source } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof source> = {
  title: 'Historia',
  lastSevenDays: 'Ostatnie 7 dni',
  chartFailed: 'Nie udało się wczytać wykresu.',
  today: 'Dzisiaj',
  yesterday: 'Wczoraj',
  dayPattern: 'EEEE, d\u00a0MMMM',
  dayWithYearPattern: 'd MMMM y',
  weekdays: { sun: 'Nd', mon: 'Pn', tue: 'Wt', wed: 'Śr', thu: 'Cz', fri: 'Pt', sat: 'So' },
  hours: '{{hours}} godz.',
  hoursAndMinutes: '{{hours}} godz. {{minutes}} min',
  loading: 'Wczytywanie sesji',
  empty: {
    title: 'Nie masz jeszcze sesji',
    message: 'Rozpocznij sesję, a zobaczysz ją tutaj razem z podsumowaniem tygodnia.',
  },
  loadFailed: {
    title: 'Nie udało się wczytać historii',
    message: 'Nic nie zostało usunięte. Spróbuj jeszcze raz lub uruchom aplikację ponownie.',
  },
  olderFailed: 'Nie udało się wczytać starszych sesji.',
  clear: {
    label: 'Wyczyść historię',
    title: 'Wyczyścić historię?',
    message: 'Wszystkie zapisane sesje znikną z telefonu. Twój ton i zestawy zostaną.',
    confirm: 'Wyczyść',
    failed: 'Nie udało się wyczyścić historii. Zwolnij trochę miejsca i spróbuj ponownie.',
  },
};
