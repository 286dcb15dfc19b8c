import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../../i18n/language-context';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { settingsMessages } from './settings-messages';

interface ClearDataRowProps {
  label: string;
  question: string;
  recordCount: number;
  onClear: () => void;
}

export function ClearDataRow({ label, question, recordCount, onClear }: ClearDataRowProps) {
  const messages = useMessages(settingsMessages);
  const { cancel } = useMessages(commonMessages);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear() {
    setIsConfirming(false);
    onClear();
  }

  return (
    <>
      <ListRow
        role="button"
        title={label}
        subtitle={messages.savedCount(recordCount)}
        trailing={
          <Icon glyph={Trash} colour={recordCount > 0 ? 'accent' : 'textMuted'} size={20} />
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={messages.cannotUndo}
          confirmLabel={messages.confirmClear}
          cancelLabel={cancel}
          onConfirm={confirmClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
