import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import Button from '../../../components/Button';
import { askToDiscard } from '../../../components/ConfirmSheet';
import Field from '../../../components/Field';
import type { IconName } from '../../../components/Icon';
import Sheet from '../../../components/Sheet';
import { closeSheet } from '../../../components/sheets';
import { showDone } from '../../../components/Toasts';
import { t } from '../../../i18n';

interface Props {
  title: string;
  draft: string;
  sendLabel: string;
  sendIcon: IconName;
  /** Left out when there is nowhere to send it. It can still be copied. */
  onSend?: (text: string) => void;
  children?: ReactNode;
}

/** A message that can be edited before it is sent or copied. */
export default function MessageSheet({ title, draft, sendLabel, sendIcon, onSend, children }: Props): ReactElement {
  // By draft, so that looking at another one loses nothing.
  const [edits, setEdits] = useState<Record<string, string>>({});
  const [copied, setCopied] = useState<string>();
  const text = edits[draft] ?? draft;
  const copy = async (): Promise<void> => {
    await setStringAsync(text);
    setCopied(text);
    showDone(t('copied'));
  };
  const footer = (
    <>
      <Button icon={sendIcon} label={sendLabel} disabled={!onSend || !text.trim()} onPress={() => onSend?.(text)} />
      <Button look="outlined" icon="copy-outline" label={t('copy')} onPress={() => void copy()} />
    </>
  );
  const isUnsaved = text !== draft && text !== copied;
  return (
    <Sheet title={title} footer={footer} onDismiss={isUnsaved ? () => askToDiscard(closeSheet) : closeSheet}>
      {children}
      <Field
        label={t('messageText')}
        kind="message"
        value={text}
        onChange={(typed) => setEdits({ ...edits, [draft]: typed })}
      />
    </Sheet>
  );
}
