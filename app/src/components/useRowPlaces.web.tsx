import { useState } from 'react';
import { View } from 'react-native';
import type { RowPlaces } from './useRowPlaces';

/** Until a row has been measured. */
const USUAL_HEIGHT = 72;

function rowPlaces<T extends { id: string }>(): RowPlaces<T> {
  const heights = new Map<string, number>();
  let [measuredTotal, tops] = [0, [0]];
  let placed: ArrayLike<T> | null | undefined;
  const note = (id: string, height: number): void => {
    if (height === 0) return;
    measuredTotal += height - (heights.get(id) ?? 0);
    heights.set(id, height);
    placed = undefined;
  };
  return {
    CellRendererComponent: ({ cellKey, style, children }) => (
      <View style={style} onLayout={({ nativeEvent }) => note(cellKey, nativeEvent.layout.height)}>
        {children}
      </View>
    ),
    getItemLayout(rows, index) {
      if (rows !== placed) {
        const average = Math.round(measuredTotal / heights.size) || USUAL_HEIGHT;
        let bottom = 0;
        tops = [0, ...Array.from(rows ?? [], ({ id }) => (bottom += heights.get(id) ?? average))];
        placed = rows;
      }
      const [offset = 0, end = 0] = [tops[index], tops[index + 1]];
      return { index, offset, length: end - offset };
    },
  };
}

/**
 * A browser reports a row's new height but not its new place, and a list that finds a gap between its rows draws them
 * all. So their places are added up from their heights.
 */
export function useRowPlaces<T extends { id: string }>(): RowPlaces<T> {
  return useState(rowPlaces<T>)[0];
}
