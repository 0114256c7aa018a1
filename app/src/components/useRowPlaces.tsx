import type { FlatListProps } from 'react-native';

export type RowPlaces<T> = Pick<FlatListProps<T>, 'getItemLayout' | 'CellRendererComponent'>;

/** A phone reports where each row is, so the list needs no help. */
export function useRowPlaces<T extends { id: string }>(): RowPlaces<T> {
  return {};
}
