import type { settings as source } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  title: 'Ustawienia',
  sessionDefaults: 'Domyślnie w sesji',
  output: 'Dźwięk',
  outputDetails: {
    headphones: 'Pełne brzmienie z dudnieniem binauralnym.',
    speaker: 'Do słuchania w pokoju, bez dudnienia.',
  },
  headphoneTestPassed: 'Zaliczony',
  plus: {
    title: 'Plus',
    offer: 'Własne sesje bez limitu i Twoja muzyka.',
    owned: 'Odblokowany',
  },
  yourData: 'Twoje dane',
  deleteVoiceData: {
    label: 'Usuń dane głosu',
    title: 'Usunąć dane głosu?',
    message:
      'Twój ton i jego analiza znikną z telefonu oraz z zapisanych sesji. W każdej chwili możesz znaleźć swój ton na nowo.',
    confirm: 'Usuń',
    done: 'Dane głosu zostały usunięte.',
    failed: 'Nie udało się usunąć danych głosu. Zwolnij trochę miejsca i spróbuj ponownie.',
    incomplete:
      'Ton został usunięty, ale mogły zostać po nim ślady. Zwolnij trochę miejsca i usuń dane jeszcze raz.',
  },
  resetApp: {
    label: 'Zresetuj aplikację',
    title: 'Zresetować aplikację?',
    message:
      'Twój ton, zestawy, historia, podkłady i ustawienia znikną z telefonu. Tego nie da się cofnąć.\n\nJeśli masz wersję Plus, odzyskasz ją bezpłatnie przyciskiem „Przywróć zakup”.',
    confirm: 'Usuń wszystko',
    done: 'Wszystkie dane zostały usunięte.',
    failed:
      'Nie udało się zresetować aplikacji i nic nie zostało usunięte. Zwolnij trochę miejsca i spróbuj ponownie.',
    incomplete:
      'Aplikacja została zresetowana, ale część danych mogła zostać w telefonie. Zwolnij trochę miejsca i zresetuj ją jeszcze raz.',
  },
  about: {
    title: 'O aplikacji',
    appName: 'Voice Tuned Meditation',
    version: 'Wersja {{version}}',
    safety: 'Bezpieczeństwo',
    privacy: 'Prywatność',
    privacyItems: {
      voice: {
        title: 'Twój głos nie jest zapisywany',
        detail:
          'Telefon analizuje nucenie i od razu je usuwa. Zostaje tylko ton i kilka liczb opisujących jego wysokość i barwę.',
      },
      tracking: {
        title: 'Bez konta, reklam i śledzenia',
        detail:
          'Aplikacja działa bez internetu. Ze sklepem łączy się tylko po to, żeby pokazać, kupić lub przywrócić wersję Plus.',
      },
      storage: {
        title: 'Dane zostają w telefonie',
        detail:
          'Ton, zestawy, historia i podkłady nie trafiają do kopii zapasowych. Usuniesz je w Ustawieniach.',
      },
    },
  },
  licenses: {
    title: 'Licencje',
    introduction: 'Aplikacja powstała dzięki tym projektom.',
  },
};
