import type { ReactElement } from 'react';

import { useKeepAwake } from '../../state/useKeepAwake';
import { RecordingFailureView } from './recording/RecordingFailureView';
import { RecordingProgressView } from './recording/RecordingProgressView';
import { RecordingResultView } from './recording/RecordingResultView';
import { useHumRecording } from './recording/useHumRecording';

export function RecordScreen(): ReactElement {
  const { recording, restartRecording } = useHumRecording();
  useKeepAwake();

  switch (recording.status) {
    case 'inProgress':
      return <RecordingProgressView progress={recording.progress} />;
    case 'done':
      return <RecordingResultView analysis={recording.analysis} onRetry={restartRecording} />;
    case 'failed':
      return <RecordingFailureView failure={recording.failure} onRetry={restartRecording} />;
  }
}
