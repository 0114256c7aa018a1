import type { Repair } from '@repair-shop/core';
import { TypedAmounts } from '../../../hooks/useWriteForm';

export interface RepairValues {
  imei: string;
  brand: string;
  model: string;
  reportedFault: string;
  condition: string;
  estimateCents: string;
  passcodeNote: string;
  erasesPasscode: boolean;
  promisedDate: string;
  technicianId: string;
}

export const BLANK_REPAIR: RepairValues = {
  imei: '',
  brand: '',
  model: '',
  reportedFault: '',
  condition: '',
  estimateCents: '',
  passcodeNote: '',
  erasesPasscode: false,
  promisedDate: '',
  technicianId: '',
};

type Details = Pick<
  Repair,
  'imei' | 'brand' | 'model' | 'reportedFault' | 'condition' | 'estimateCents' | 'promisedDate' | 'technicianId'
>;

export function repairDetails(
  { imei, brand, model, reportedFault, condition, ...rest }: RepairValues,
  typed: TypedAmounts,
): Details {
  const estimateCents = typed.amountOrZero(rest.estimateCents, 'estimateCents');
  return {
    imei,
    brand,
    model,
    reportedFault,
    condition,
    estimateCents,
    promisedDate: rest.promisedDate || null,
    technicianId: rest.technicianId || null,
  };
}

/** Offered until the shop has a history of its own. */
export const STARTER_MODELS: Record<string, string[]> = {
  Apple: ['iPhone 15', 'iPhone 14', 'iPhone 13', 'iPhone 12', 'iPhone 11'],
  Samsung: ['A54', 'A52', 'A14', 'S23', 'S22'],
  Xiaomi: ['Redmi Note 13', 'Redmi Note 12', 'Poco X5'],
  Huawei: ['Nova 11', 'P30', 'Y9'],
  Honor: ['X9', 'X8'],
  Oppo: ['Reno 8', 'A78'],
};
