import type { sequences as source } from '../en/sequences';
import type { Translation } from '../Translation';

export const sequences: Translation<typeof source> = {
  title: 'Sekwencje',
  subtitle: 'Osiem podróży w Twoim tonie {{note}}',
  subtitleWithoutNote: 'W tonie {{note}}, dopóki nie znajdziesz swojego',
  cardLabel: '{{name}}, {{length}}, {{breath}} to rytm oddechu',
  items: {
    sleep: {
      name: 'Sen i regeneracja',
      description: 'Niski, ciepły szum, który powoli cichnie.',
    },
    focus: {
      name: 'Skupienie',
      description: 'Czyste, równe tony na tle miękkiego szumu.',
    },
    deepMeditation: {
      name: 'Głęboka medytacja',
      description: 'Ciepłe akordy, misy i odległy gong.',
    },
    grounding: {
      name: 'Uziemienie',
      description: 'Puste kwinty, głęboki gong i niski pomruk.',
    },
    thirdEye: {
      name: 'Trzecie oko',
      description: 'Wysokie, czyste alikwoty i śpiew mis.',
    },
    lightActivation: {
      name: 'Aktywacja światła',
      description: 'Jasny, migotliwy akord durowy.',
    },
    flow: {
      name: 'Przepływ',
      description: 'Szerokie harmonie, które wzbierają jak fale.',
    },
    heartHarmony: {
      name: 'Harmonia serca',
      description: 'Zwarty, ciepły akord i łagodne misy.',
    },
  },
};
