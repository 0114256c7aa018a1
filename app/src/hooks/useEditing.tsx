import { useMemo, type ReactElement } from 'react';
import { openSheet } from '../components/sheets';
import { useIsExpired } from '../data/records';
import { go } from '../navigation/go';
import UpgradeSheet from '../screens/settings/UpgradeSheet';

interface Editing {
  /** Opens a sheet that would write, or the upgrade prompt once the trial is over. */
  edit: (sheet: ReactElement) => void;
  start: (screen: 'NewRepair' | 'NewSale') => void;
}

export function useEditing(): Editing {
  const expired = useIsExpired();
  return useMemo(
    () => ({
      edit: (sheet) => openSheet(expired ? <UpgradeSheet /> : sheet),
      start: (screen) => (expired ? openSheet(<UpgradeSheet />) : go(screen)),
    }),
    [expired],
  );
}
