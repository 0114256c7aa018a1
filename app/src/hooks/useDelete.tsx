import ConfirmSheet from '../components/ConfirmSheet';
import { useWrite } from './useWrite';
import type { Write } from './useWriteForm';
import { useEditing } from './useEditing';

/** Asks first, then makes a write that removes or voids something. */
export function useDelete(): (verb: string, detail: string, write: Write, then?: () => void) => void {
  const send = useWrite();
  const { edit } = useEditing();
  return (verb, detail, write, then) =>
    edit(
      <ConfirmSheet
        title={verb}
        detail={detail}
        confirm={verb}
        onConfirm={() => void send(write).then((done) => done && then?.())}
      />,
    );
}
