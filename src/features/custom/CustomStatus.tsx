import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FREE_CUSTOM_SESSION_LIMIT, getFreeSessionsLeft } from '../../domain/entitlement';
import { DEFAULT_NOTE } from '../../domain/notes';
import { useFormatters } from '../../i18n/useFormatters';
import { entitlementAtom } from '../../state/entitlement';
import { voiceNoteAtom } from '../../state/voiceNote';
import { Text } from '../../ui/Text';

/** The free-session counter, and the note that is used while the user has none. */
export const CustomStatus = memo(function CustomStatus(): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useFormatters();
  const entitlement = useAtomValue(entitlementAtom);
  const voiceNote = useAtomValue(voiceNoteAtom);
  return (
    <View>
      <Text tone="muted">
        {entitlement.plusOwned
          ? t('custom.unlimited')
          : t('custom.freeSessionsLeft', {
              left: getFreeSessionsLeft(entitlement),
              limit: FREE_CUSTOM_SESSION_LIMIT,
            })}
      </Text>
      {!voiceNote && (
        <Text variant="caption" tone="muted">
          {t('sequences.subtitleWithoutNote', { note: formatNote(DEFAULT_NOTE) })}
        </Text>
      )}
    </View>
  );
});
