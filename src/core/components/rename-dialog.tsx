import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import {
  type AppError,
  type AppResult,
  getErrorText,
} from '../errors/app-error';
import { strings } from '../i18n/strings';
import { AppText } from './app-text';
import { ModalDialog } from './modal-dialog';
import { Notice } from './notice';
import { TextField } from './text-field';

const MAX_TEXT_LENGTH = 40;

interface RenameDialogProps {
  readonly title: string;
  readonly fieldLabel: string;
  readonly placeholder: string;
  readonly hint: string;
  readonly initialText: string | undefined;
  readonly onSave: (text: string) => Promise<AppResult<unknown>>;
  readonly onClose: () => void;
}

/** Edits one short text. After a failed save it stays open with the input. */
export function RenameDialog({
  title,
  fieldLabel,
  placeholder,
  hint,
  initialText = '',
  onSave,
  onClose,
}: RenameDialogProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<AppError>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function saveText(): void {
    setIsConfirmingDiscard(false);
    void onSave(text).then((result) => result.match(onClose, setError));
  }

  function requestClose(): void {
    if (text === initialText || isConfirmingDiscard) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <ModalDialog
      title={title}
      onClose={requestClose}
      actions={[
        { label: strings.common.save, onPress: saveText },
        {
          label: isConfirmingDiscard
            ? strings.rename.discard
            : strings.common.cancel,
          onPress: onClose,
        },
      ]}
    >
      <AppText variant="detailBold">{fieldLabel}</AppText>
      <TextField
        autoFocus
        selectTextOnFocus
        label={fieldLabel}
        placeholder={placeholder}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="done"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsConfirmingDiscard(false);
        }}
        onSubmitEditing={saveText}
      />
      {isConfirmingDiscard ? (
        <Notice icon={CircleAlert} title={strings.rename.discardQuestion} />
      ) : error ? (
        <Notice
          icon={CircleAlert}
          color="errorText"
          title={getErrorText(error)}
        />
      ) : (
        <AppText variant="detail" color="secondaryText">
          {strings.rename.lengthLimit(MAX_TEXT_LENGTH)} {hint}
        </AppText>
      )}
    </ModalDialog>
  );
}
