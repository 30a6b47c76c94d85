import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Sheet } from '../../../ui/overlays/Sheet';
import { PresetNameForm } from './PresetNameForm';

interface NewPresetSheetProps {
  isVisible: boolean;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Keeps a typed name while it is closed, so that a stray tap outside the sheet loses nothing. */
export function NewPresetSheet({ isVisible, onSave, onClose }: NewPresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const inputRef = useRef<TextInput>(null);

  async function savePreset(validName: string): Promise<void> {
    await onSave(validName);
    setName('');
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('custom.presets.saveTitle')}
      onClose={onClose}
      onShow={() => inputRef.current?.focus()}
    >
      <PresetNameForm
        inputRef={inputRef}
        name={name}
        onChangeName={setName}
        onSave={savePreset}
        onCancel={onClose}
      />
    </Sheet>
  );
}
