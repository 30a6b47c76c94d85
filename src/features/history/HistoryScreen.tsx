import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { loadSessionRecordPage } from '../../database/sessionRepository';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { StatusMessage } from '../../ui/layout/StatusMessage';
import { colors } from '../../ui/tokens';
import { ClearHistorySheet } from './ClearHistorySheet';
import { SessionList } from './SessionList';
import { useSessionQuery } from './useSessionQuery';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, retryQuery] = useSessionQuery(loadSessionRecordPage);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasRecords = query.status === 'ready' && query.value.records.length > 0;

  const clearButton = hasRecords && (
    <IconButton
      icon={Trash2}
      label={t('history.clear.label')}
      onPress={() => setIsConfirming(true)}
    />
  );
  const retryButton = query.status === 'failed' && (
    <Button label={t('common.retry')} icon={RotateCcw} onPress={retryQuery} />
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('history.title')} action={clearButton} />}
        footer={retryButton}
        hasOwnScrolling={hasRecords}
      >
        {query.status === 'loading' && (
          <ActivityIndicator
            aria-label={t('history.loading')}
            color={colors.textMuted}
            style={styles.spinner}
          />
        )}
        {query.status === 'failed' && (
          <StatusMessage
            icon={CircleAlert}
            title={t('history.loadFailed.title')}
            message={t('history.loadFailed.message')}
          />
        )}
        {query.status === 'ready' && !hasRecords && (
          <StatusMessage
            icon={History}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        )}
        {hasRecords && <SessionList firstPage={query.value} />}
      </Screen>
      <ClearHistorySheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
