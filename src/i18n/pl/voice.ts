import type { voice as source } from '../en/voice';
import type { Translation } from '../Translation';

export const voice: Translation<typeof source> = {
  title: 'Twoja wibracja',
  history: 'Historia',
  record: 'Nagraj',
  pickByHand: 'Wybierz ton',
  startSession: 'Rozpocznij sesję',
  empty: {
    title: 'Nie masz jeszcze tonu',
    message: 'Nuć przez dwanaście sekund, a każdy dźwięk dostroi się do Ciebie.',
  },
  source: {
    recorded: 'Z Twojego głosu · oddech co {{cycleSec}} s',
    manual: 'Wybrany ręcznie · oddech co {{cycleSec}} s',
  },
  recording: {
    title: 'Nagrywanie',
    starting: {
      title: 'Usiądź wygodnie',
      message: 'Mikrofon służy tylko do znalezienia tonu.',
    },
    leadIn: {
      title: 'Nabierz powietrza',
      message: 'Potem zanuć jeden swobodny ton.',
    },
    listening: {
      title: 'Nuć dalej',
      message: 'Jeden ton. Oddychaj, kiedy potrzebujesz.',
    },
    timeLeft: 'Pozostały czas',
    hearing: 'Słychać {{note}}',
    waiting: 'Słucham…',
    privacy: 'Analiza w telefonie, bez zapisu nagrania',
  },
  result: {
    title: 'Oto Twój ton',
    tuning: '{{note}} przy A = 432 Hz',
    confidence: 'Pewność',
    hummed: 'Twój głos: {{frequency}}',
    timbre: 'Twoja barwa',
    hear: 'Posłuchaj swojego tonu',
    stop: 'Zatrzymaj dźwięk',
    use: 'Użyj tego tonu',
  },
  failures: {
    tooQuiet: {
      title: 'Było za cicho',
      message: 'Przybliż telefon i nuć odrobinę głośniej.',
    },
    unsteady: {
      title: 'Nie słychać równego tonu — spróbuj ponownie',
      message: 'Znajdź ciche miejsce i nuć cały czas na jednej wysokości.',
    },
    interrupted: {
      title: 'Nagrywanie przerwane',
      message: 'Nic nie zostało zapisane. Spróbuj ponownie w spokojnej chwili.',
    },
    unavailable: {
      title: 'Mikrofon jest niedostępny',
      message: 'Może trwa rozmowa albo używa go inna aplikacja. Spróbuj ponownie za chwilę.',
    },
    denied: {
      title: 'Potrzebny dostęp do mikrofonu',
      message:
        'Aplikacja słucha przez dwanaście sekund, żeby znaleźć Twój ton. Nagranie nie jest zapisywane i nie opuszcza telefonu.',
    },
    blocked: {
      title: 'Dostęp do mikrofonu jest wyłączony',
      message:
        'Włącz go w ustawieniach telefonu, żeby znaleźć swój ton. Nagranie nie jest zapisywane i nie opuszcza telefonu.',
    },
  },
  allowMicrophone: 'Zezwól na dostęp',
  openSettings: 'Otwórz ustawienia',
  settingsUnavailable: 'Nie udało się otworzyć ustawień. Otwórz je z ekranu głównego telefonu.',
  pick: {
    title: 'Wybierz swój ton',
    note: 'Ton',
    octave: 'Oktawa',
    preview: 'Posłuchaj',
  },
};
