import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof source> = {
  title: 'Medytacja w tonie Twojego głosu',
  subtitle: 'Bez konta. Nic nie opuszcza telefonu.',
  continue: 'Dalej',
  safety: {
    volume: {
      title: 'Słuchaj niezbyt głośno',
      detail: 'Zacznij cicho. To w zupełności wystarczy.',
    },
    driving: {
      title: 'Nigdy za kierownicą',
      detail: 'Ani wtedy, gdy potrzebujesz pełnej uwagi.',
    },
    medical: {
      title: 'To nie jest wyrób medyczny',
      detail: 'Aplikacja niczego nie diagnozuje ani nie leczy.',
    },
  },
};
