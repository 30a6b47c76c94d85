import type { session as source } from '../en/session';
import type { Translation } from '../Translation';

export const session: Translation<typeof source> = {
  outputs: { headphones: 'Słuchawki', speaker: 'Głośnik' },
  output: 'Wyjście dźwięku',
  vibration: 'Wibracje w rytmie oddechu',
  startBell: 'Dzwonek na początek',
  endBell: 'Dzwonek na koniec',
  useSpeaker: 'Przełącz na głośnik',
  breathSteps: {
    inhale: 'Wdech {{value, number}} s',
    hold1: 'przerwa {{value, number}} s',
    exhale: 'wydech {{value, number}} s',
    hold2: 'przerwa {{value, number}} s',
  },
  noBreathingGuide: 'Prowadzenie oddechu i wibracje są wyłączone.',
  setup: {
    descriptions: {
      voice: 'Twój ton z ciepłymi harmoniami i misami.',
      custom: 'Brzmienie ułożone przez Ciebie.',
    },
    beat: 'dudnienie {{value, number}} Hz',
    noBeat: 'bez dudnienia',
    ownNote: 'W Twoim tonie {{note}}',
    defaultNote: 'Na razie w tonie {{note}}',
    transposedNote: 'Twój ton {{voiceNote}} jako {{note}}',
    length: 'Długość',
    lengthSlider: 'Suwak długości',
    minuteUnit: 'min',
    testHeadphones: 'Sprawdź słuchawki',
    speakerNote: 'Na głośniku nie ma dudnienia binauralnego.',
    entitlementLoadFailed: 'Nie udało się sprawdzić darmowych sesji. Spróbuj ponownie.',
    begin: 'Zacznij',
  },
  player: {
    phases: { inhale: 'Wdech', hold1: 'Utrzymaj', exhale: 'Wydech', hold2: 'Odpocznij' },
    freeBreathing: 'Oddychaj',
    paused: 'Pauza',
    remaining: 'Pozostały czas: {{time}}',
    pause: 'Wstrzymaj',
    resume: 'Wznów',
    stop: 'Zakończ',
    dim: 'Przygaś ekran',
    undim: 'Pokaż przyciski',
    volume: 'Głośność',
    backingVolume: 'Głośność podkładu',
    pauseReasons: {
      disconnect: 'Odłączono słuchawki',
      interruption: 'Sesję wstrzymała rozmowa lub inna aplikacja',
    },
    speakerOffer: 'Podłącz je ponownie lub słuchaj z głośnika.',
    resumeHint: 'Wznów, kiedy zechcesz.',
    confirmStop: {
      title: 'Zakończyć sesję?',
      message: 'Dotychczasowy czas zostanie zapisany w historii.',
      confirm: 'Zakończ sesję',
      cancel: 'Medytuj dalej',
    },
    backingTrackFailed:
      'Brakuje pliku podkładu lub nie da się go odczytać, więc sesja gra bez niego.',
    saveFailed: 'Nie udało się zapisać sesji w historii. Zwolnij trochę miejsca w telefonie.',
  },
  notification: {
    channel: 'Sesja medytacji',
    remaining: 'Jeszcze {{value}} min',
  },
  summary: {
    titles: { finished: 'Sesja ukończona', stopped: 'Koniec sesji' },
    subtitle: 'Daj sobie jeszcze chwilę.',
    duration: 'Czas',
    note: 'Ton',
  },
  headphoneTest: {
    title: 'Test słuchawek',
    left: {
      title: 'Lewe ucho',
      message: 'Dźwięk powinien być tylko po lewej.',
    },
    right: {
      title: 'Prawe ucho',
      message: 'Dźwięk powinien być tylko po prawej.',
    },
    idle: {
      title: 'Lewe, potem prawe?',
      message: 'Każdy dźwięk ma trafić do jednego ucha.',
    },
    initials: { left: 'L', right: 'P' },
    playAgain: 'Odtwórz ponownie',
    heardBoth: 'Słychać oba',
  },
};
