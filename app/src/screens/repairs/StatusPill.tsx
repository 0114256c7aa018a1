import type { RepairStatus } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Pill, { type PillTone } from '../../components/Pill';
import { t } from '../../i18n';

const TONES: Record<RepairStatus, PillTone> = {
  received: 'primary',
  diagnosing: 'primary',
  waiting_parts: 'warn',
  repairing: 'primary',
  ready: 'success',
  delivered: 'muted',
  cancelled: 'muted',
};

export default function StatusPill({ status }: { status: RepairStatus }): ReactElement {
  return <Pill label={t(`status.${status}`)} tone={TONES[status]} />;
}
