import type { custom as source } from '../en/custom';
import type { Translation } from '../Translation';

export const custom: Translation<typeof source> = {
  title: 'Własna sesja',
  sessionName: 'Własna sesja',
  freeSessionsLeft: 'Pozostałe darmowe sesje: {{left}} z {{limit}}',
  unlimited: 'Plus · sesje bez limitu',
  listen: 'Posłuchaj',
  stopListening: 'Zatrzymaj odsłuch',
  savePreset: 'Zapisz zestaw',
  start: 'Rozpocznij',
  mood: {
    title: 'Nastrój',
    names: { calm: 'Spokojny', uplifting: 'Pogodny', deep: 'Głęboki' },
    details: {
      calm: 'Otwarte, kojące harmonie.',
      uplifting: 'Wyższe, lżejsze harmonie i częstsze uderzenia.',
      deep: 'Niskie, ciemne harmonie i rzadkie uderzenia.',
    },
  },
  timbre: {
    title: 'Barwa',
    names: { pure: 'Czysta', warm: 'Ciepła', bright: 'Jasna' },
    details: {
      pure: 'Brzmienie gładkie jak szkło.',
      warm: 'Brzmienie okrągłe i miękkie.',
      bright: 'Brzmienie pełne wysokich składowych.',
    },
  },
  noise: {
    title: 'Szum',
    level: 'Poziom szumu',
    names: { off: 'Brak', white: 'Biały', pink: 'Różowy', brown: 'Brązowy' },
    details: {
      off: 'Jednostajny szum zagłusza odgłosy otoczenia.',
      white: 'Lekki syk, jak drobna mżawka.',
      pink: 'Równy szum, jak jednostajny deszcz.',
      brown: 'Niski pomruk, jak odległe morze.',
    },
  },
  layers: {
    title: 'Warstwy',
    bowls: {
      title: 'Misy dźwiękowe',
      detail: 'Odzywają się co jakiś czas, z początkiem wdechu.',
    },
    gong: {
      title: 'Gong',
      detail: 'Głęboki, słychać go rzadko.',
    },
    voiceResonance: {
      title: 'Rezonans głosu',
      detail: 'Ciche nucenie w barwie Twojego głosu.',
    },
  },
  tuning: {
    title: 'Strojenie',
    just: {
      title: 'Strój naturalny',
      detail: 'Czyste interwały, które brzmią bez falowania.',
    },
    beat: {
      title: 'Dudnienie binauralne',
      detail: 'Puls między uszami. Wymaga słuchawek.',
    },
  },
  breathing: {
    title: 'Oddech',
    cycle: 'Jeden oddech trwa {{value, number}} s',
    phases: {
      inhale: 'Wdech',
      hold1: 'Przerwa po wdechu',
      exhale: 'Wydech',
      hold2: 'Przerwa po wydechu',
    },
    off: 'Gdy wdech lub wydech trwa 0 s, prowadzenie oddechu i wibracje są wyłączone.',
  },
  presets: {
    title: 'Zapisane zestawy',
    empty: 'Nie masz jeszcze zestawów',
    emptyDetail: 'Ułóż brzmienie poniżej i zapisz je na później.',
    loadFailed: 'Nie udało się wczytać zestawów',
    options: 'Opcje zestawu {{name}}',
    edit: 'Edytuj',
    rename: 'Zmień nazwę',
    name: 'Nazwa',
    namePlaceholder: 'Na wieczór',
    saveTitle: 'Zapisz zestaw',
    renameTitle: 'Zmień nazwę zestawu',
    editing: 'Edytujesz „{{name}}”',
    stopEditing: 'Zakończ edycję',
    saveChanges: 'Zapisz zmiany',
    saved: 'Zestaw zapisany',
    nameRequired: 'Wpisz nazwę.',
    nameTooLong: 'Nazwa może mieć najwyżej {{limit}} znaków.',
    replaceTitle: 'Zastąpić Twoje zmiany?',
    replaceMessage: 'Masz niezapisane zmiany. Zestaw „{{name}}” je zastąpi.',
    replace: 'Wczytaj zestaw',
    deleteTitle: 'Usunąć ten zestaw?',
    deleteMessage: 'Zestaw „{{name}}” zniknie. Dawne sesje zostaną w historii.',
  },
};
