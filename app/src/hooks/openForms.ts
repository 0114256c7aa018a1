import { useEffect } from 'react';
import { create } from 'zustand';

/** How many forms are open. Whatever would wipe one, such as a change of language or a reload, waits for 0. */
export const useOpenForms = create<{ count: number }>(() => ({ count: 0 }));

export function useCountedAsOpen(): void {
  useEffect(() => {
    useOpenForms.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenForms.setState(({ count }) => ({ count: count - 1 }));
  }, []);
}
