import { toString as drawQr } from 'qrcode';
import { useEffect, useState, type ReactElement } from 'react';
import { colors } from '../theme';

/** Drawn as the slips draw theirs, which spares the browser react-native-svg. */
export default function QrPicture({ value, size }: { value: string; size: number }): ReactElement | null {
  const [svg, setSvg] = useState('');
  useEffect(() => void drawQr(value, { type: 'svg', margin: 0, color: { dark: colors.ink } }).then(setSvg), [value]);
  return svg ? <img alt="" width={size} height={size} src={`data:image/svg+xml,${encodeURIComponent(svg)}`} /> : null;
}
