import type { backingTrack as source } from '../en/backingTrack';
import type { Translation } from '../Translation';

export const backingTrack: Translation<typeof source> = {
  title: 'Podkład',
  none: 'Brak',
  noneDetail: 'Tylko dźwięki sesji',
  listTitle: 'Twoje utwory',
  listCaption: 'Utwór gra w pętli i ma osobną głośność.',
  details: '{{duration}} · {{megabytes, number(maximumFractionDigits: 1)}}\u00A0MB',
  add: 'Dodaj utwór',
  copying: 'Kopiowanie do aplikacji…',
  loading: 'Wczytywanie utworów',
  empty: {
    title: 'Dodaj swoją muzykę',
    message: 'Wybierz plik MP3, M4A, WAV lub OGG do {{limit}}\u00A0MB. Zostanie w Twoim telefonie.',
  },
  loadFailed: {
    title: 'Nie udało się wczytać utworów',
    message: 'Nic nie zostało usunięte.',
  },
  deletion: {
    label: 'Usuń: {{name}}',
    title: 'Usunąć ten utwór?',
    message: 'Utwór „{{name}}” zniknie z aplikacji. Oryginalny plik zostanie na swoim miejscu.',
    recordKept: 'Nie udało się usunąć utworu. Zwolnij trochę miejsca i spróbuj ponownie.',
    fileKept: 'Utwór usunięty. Miejsce zwolni się przy następnym uruchomieniu aplikacji.',
  },
  failures: {
    unsupported: {
      title: 'Nieobsługiwany format',
      detail: 'Wybierz plik MP3, M4A, WAV lub OGG.',
    },
    tooLarge: {
      title: 'Ten plik jest za duży',
      detail: 'Wybierz taki, który ma najwyżej {{limit}}\u00A0MB.',
    },
    empty: { title: 'Ten plik jest pusty', detail: 'Pobierz go ponownie lub wybierz inny.' },
    corrupt: {
      title: 'Nie da się odtworzyć pliku',
      detail: 'Jest uszkodzony albo nie zawiera dźwięku. Wybierz inny.',
    },
    unreadable: {
      title: 'Nie udało się odczytać pliku',
      detail: 'Jeśli jest w chmurze, najpierw pobierz go na telefon.',
    },
    diskFull: {
      title: 'Za mało miejsca',
      detail: 'Zwolnij trochę miejsca w telefonie i spróbuj ponownie.',
    },
    saveFailed: {
      title: 'Nie udało się zapisać utworu',
      detail: 'Zwolnij trochę miejsca i spróbuj ponownie.',
    },
    pickerFailed: {
      title: 'Nie udało się otworzyć pliku',
      detail: 'Spróbuj ponownie albo wybierz go z innego miejsca.',
    },
  },
};
