import { isOpen, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Card from '../../../components/Card';
import Line from '../../../components/Line';
import { useRecord } from '../../../data/records';
import { fieldLabel } from '../../../i18n/fields';
import { formatDay, isolated, joined, latin } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { shortFault } from '../order-text';

/** The rest of what was noted at intake. */
export default function DeviceCard({ repair }: { repair: Repair }): ReactElement | null {
  const technician = useRecord('member', repair.technicianId);
  const { reportedFault, condition, imei, leftWith, shelf, promisedDate, promisedTime } = repair;
  const lines = Object.entries({
    reportedFault: shortFault(repair) !== reportedFault && reportedFault,
    condition,
    imei: imei && latin(imei),
    leftWith,
    shelf,
    promisedDate: promisedDate && joined(formatDay(promisedDate), promisedTime),
    technicianId: technician?.name,
    warrantyDays: isOpen(repair) && !repair.comebackOf && repair.warrantyDays > 0 && String(repair.warrantyDays),
  }).flatMap(([field, value]) => (value ? <Line key={field} label={fieldLabel(field)} value={isolated(value)} /> : []));
  return lines.length > 0 ? <Card title={t('orderDetails')}>{lines}</Card> : null;
}
