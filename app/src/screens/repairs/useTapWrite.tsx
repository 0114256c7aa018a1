import { openSheet } from '../../components/sheets';
import { useIsExpired } from '../../data/records';
import { useWrite } from '../../hooks/useWrite';
import type { Write } from '../../hooks/useWriteForm';
import UpgradeSheet from '../settings/UpgradeSheet';

/** Makes writes at one tap, or opens the upgrade prompt once the trial is over. */
export function useTapWrite(): (...writes: (Write | false)[]) => void {
  const expired = useIsExpired();
  const write = useWrite();
  return (...writes) => (expired ? openSheet(<UpgradeSheet />) : void write(...writes.filter((one) => one !== false)));
}
