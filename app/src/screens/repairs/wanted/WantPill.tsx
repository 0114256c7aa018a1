import { wantState, type WantedPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Pill from '../../../components/Pill';
import { t } from '../../../i18n/index';

const TONES = { wanted: 'warn', ordered: 'primary', arrived: 'success' } as const;

export default function WantPill({ want }: { want: WantedPart }): ReactElement {
  const state = wantState(want);
  return <Pill label={t(`want.${state}`)} tone={TONES[state]} />;
}
