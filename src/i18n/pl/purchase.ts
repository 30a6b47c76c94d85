import type { purchase as source } from '../en/purchase';
import type { Translation } from '../Translation';

export const purchase: Translation<typeof source> = {
  plus: 'Plus',
  headings: {
    offer: { title: 'Twój na zawsze', subtitle: 'Płacisz raz. Bez abonamentu.' },
    purchased: { title: 'Plus jest Twój', subtitle: 'Na zawsze. Dziękujemy!' },
    restored: { title: 'Witaj ponownie', subtitle: 'Twój zakup został przywrócony.' },
    alreadyOwned: { title: 'Masz już Plus', subtitle: 'Nie musisz płacić ponownie.' },
  },
  benefits: {
    sessions: { title: 'Własne sesje bez limitu', detail: 'Twórz ich tyle, ile chcesz.' },
    music: { title: 'Twoja muzyka', detail: 'Dowolny utwór w tle sesji.' },
  },
  staysFree: 'Twój ton i wszystkie osiem sekwencji pozostają bezpłatne.',
  loadingPrice: 'Sprawdzanie ceny…',
  buy: 'Kup raz · {{price}}',
  purchasing: 'Czekamy na sklep…',
  restore: 'Przywróć zakup',
  restoring: 'Szukamy Twojego zakupu…',
  continue: 'Dalej',
  unlocked: 'Plus odblokowany. Dziękujemy!',
  notices: {
    pending: {
      title: 'Płatność w toku',
      detail: 'Możesz zamknąć ten ekran. Plus odblokuje się po zatwierdzeniu płatności.',
    },
    declined: {
      title: 'Płatność odrzucona',
      detail: 'Nie pobrano opłaty. Sprawdź ustawienia płatności na koncie w sklepie.',
    },
    unavailable: {
      title: 'Sklep niedostępny, spróbuj później',
      detail: 'Sprawdź połączenie z internetem i zaloguj się w sklepie.',
    },
    unconfirmed: {
      title: 'Brak potwierdzenia',
      detail: 'Jeśli sklep pobrał opłatę, Plus odblokuje się sam. Nie zapłacisz dwa razy.',
    },
    nothingToRestore: {
      title: 'Nie znaleziono zakupu',
      detail: 'Masz już Plus? Zaloguj się w sklepie na konto użyte przy zakupie.',
    },
    saveFailed: {
      title: 'Nie udało się zapisać',
      detail: 'Zwolnij trochę miejsca w telefonie i spróbuj ponownie.',
    },
    grantFailed: {
      title: 'Twój zakup jest bezpieczny',
      detail: 'Nie udało się go zapisać. Zwolnij trochę miejsca i wybierz „Przywróć zakup”.',
    },
  },
};
