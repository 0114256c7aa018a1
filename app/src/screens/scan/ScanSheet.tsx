import { useEffect, useRef, useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import { closeSheet } from '../../components/sheets';
import Text from '../../components/Text';
import Viewfinder, { type CameraTrouble } from '../../device/Viewfinder';
import { t } from '../../i18n';
import CameraTroubleBanner from './CameraTroubleBanner';

/** What a code stands for, or why it is of no use. */
export type Reading = { value: string } | { problem: string };

interface Props {
  title: string;
  /** Without it, any code stands for itself. */
  interpret?: (code: string) => Promise<Reading>;
  onScan: (value: string) => void;
}

/** Takes one code from the camera, a hand scanner or the keyboard, and closes. */
export default function ScanSheet({ title, interpret, onScan }: Props): ReactElement {
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const [problem, setProblem] = useState<string>();
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const lastSeen = useRef('');
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const take = async (code: string): Promise<void> => {
    if (!code) return;
    setBusy(true);
    const reading = (await interpret?.(code)) ?? { value: code };
    setBusy(false);
    if ('problem' in reading) return setProblem(reading.problem);
    if (!isOpen.current) return;
    isOpen.current = false;
    closeSheet();
    onScan(reading.value);
  };
  const see = (code: string): void => {
    if (code !== lastSeen.current) void take(code.trim());
    lastSeen.current = code;
  };
  const takeTyped = (): void => void take(typed.trim());
  return (
    <Sheet
      title={title}
      footer={typed || busy ? <Button label={t('scan.use')} busy={busy} onPress={takeTyped} /> : null}
    >
      {trouble ? (
        <CameraTroubleBanner trouble={trouble} />
      ) : (
        <Box className="gap-2">
          <Box className="h-64 overflow-hidden rounded-card bg-ink">
            <Viewfinder onRead={see} onTrouble={setTrouble} />
            <Box className="absolute inset-8 rounded-tile border-2 border-page" />
          </Box>
          <Text size="secondary" tone="muted" centered>
            {t('scan.hint')}
          </Text>
        </Box>
      )}
      <Field
        label={t('scan.typed')}
        kind="code"
        value={typed}
        error={problem}
        focusSignal={trouble ? 1 : 0}
        onChange={setTyped}
        onSubmitEditing={takeTyped}
      />
    </Sheet>
  );
}
