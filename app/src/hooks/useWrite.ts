import { useCallback } from 'react';
import { useSync } from '../../context/ShopContext';
import { showNotice } from '../components/Toasts';
import type { NewWrite } from '../data/sync/replica';
import { newId } from '../device/ids';
import { failureText } from '../i18n/problems';
import type { Write } from './useWriteForm';

/** For a write that one tap makes, with no form. A failure is shown as a notice, and gives false. */
export function useWrite(): (...writes: Write[]) => Promise<boolean> {
  const { replica } = useSync();
  return useCallback(
    (...writes) =>
      replica.submit(...writes.map((write) => ({ ...write, key: newId() }) as NewWrite)).then(
        () => true,
        (error: unknown) => {
          showNotice(failureText(error));
          return false;
        },
      ),
    [replica],
  );
}
