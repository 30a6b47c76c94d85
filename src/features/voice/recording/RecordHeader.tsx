import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../ui/layout/ScreenHeader';

export const RecordHeader = memo(function RecordHeader(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t('voice.recording.title')} exit="close" />;
});
