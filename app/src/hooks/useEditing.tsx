import { useMemo, type ReactElement } from 'react';
import { openSheet } from '../components/sheets';
import { useIsExpired } from '../data/records';
import { go } from '../navigation/go';
import type { AppRoutes } from '../navigation/types';
import UpgradeSheet from '../screens/settings/UpgradeSheet';

interface Editing {
  /** Opens a sheet that would write, or the upgrade prompt once the trial is over. */
  edit: (sheet: ReactElement) => void;
  start: <Name extends 'NewRepair' | 'NewSale'>(screen: Name, params?: AppRoutes[Name]) => void;
}

export function useEditing(): Editing {
  const expired = useIsExpired();
  return useMemo(
    () => ({
      edit: (sheet) => openSheet(expired ? <UpgradeSheet /> : sheet),
      start: (screen, params) => (expired ? openSheet(<UpgradeSheet />) : go(screen, params)),
    }),
    [expired],
  );
}
