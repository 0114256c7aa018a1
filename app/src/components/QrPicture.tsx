import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../theme';

export default function QrPicture({ value, size }: { value: string; size: number }): ReactElement {
  return <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.page} />;
}
