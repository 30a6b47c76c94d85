import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MAX_PRESET_NAME_LENGTH, presetNameSchema } from '../../../domain/presets';
import { useAsyncAction } from '../../../state/useAsyncAction';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { TextField } from '../../../ui/controls/TextField';

interface PresetNameFormProps {
  /** With a ref the caller focuses the field; otherwise it takes the focus when it mounts. */
  inputRef?: Ref<TextInput>;
  name: string;
  onChangeName: (name: string) => void;
  /** Receives the validated name. A rejection is shown beside the field, which keeps its text. */
  onSave: (name: string) => Promise<void>;
  onCancel: () => void;
}

export function PresetNameForm({
  inputRef,
  name,
  onChangeName,
  onSave,
  onCancel,
}: PresetNameFormProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<string | null>(null);
  const [saveName, isSaving] = useAsyncAction(onSave, () => setError(t('common.saveFailed')));

  function submitName(): void {
    const result = presetNameSchema.safeParse(name);
    if (result.success) saveName(result.data);
    else if (name.trim() === '') setError(t('custom.presets.nameRequired'));
    else setError(t('custom.presets.nameTooLong', { limit: MAX_PRESET_NAME_LENGTH }));
  }

  function changeName(text: string): void {
    setError(null);
    onChangeName(text);
  }

  return (
    <>
      <TextField
        label={t('custom.presets.name')}
        placeholder={t('custom.presets.namePlaceholder')}
        value={name}
        error={error}
        ref={inputRef}
        autoFocus={!inputRef}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button label={t('common.save')} isBusy={isSaving} onPress={submitName} />
      </ButtonRow>
    </>
  );
}
