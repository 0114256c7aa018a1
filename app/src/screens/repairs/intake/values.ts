import type { PaymentMethod, Repair } from '@repair-shop/core';
import type { TypedAmounts } from '../../../hooks/useWriteForm';
import { NO_CUSTOMER } from '../../customers/choice';

/** What the intake and the edit sheet share, in the order of their fields. */
export const BLANK_REPAIR = {
  ...NO_CUSTOMER,
  imei: '',
  underWarranty: true,
  brand: '',
  model: '',
  reportedFault: '',
  condition: '',
  leftWith: '',
  estimateCents: '',
  passcodeNote: '',
  erasesPasscode: false,
  promisedDate: '',
  promisedTime: '',
  shelf: '',
  technicianId: '',
};
export type RepairValues = typeof BLANK_REPAIR;

export const BLANK_INTAKE = {
  ...BLANK_REPAIR,
  comebackOf: '',
  photoIds: [] as string[],
  depositCents: '',
  method: 'cash' as PaymentMethod,
};
export type IntakeValues = typeof BLANK_INTAKE;

type Details = Pick<Repair, Exclude<keyof RepairValues & keyof Repair, 'customerId' | 'underWarranty'>>;

export function repairDetails(
  { imei, brand, model, reportedFault, condition, leftWith, shelf, ...rest }: RepairValues,
  typed: TypedAmounts,
): Details {
  return {
    imei,
    brand,
    model,
    reportedFault,
    condition,
    leftWith,
    shelf,
    estimateCents: typed.amountOrZero(rest.estimateCents, 'estimateCents'),
    promisedDate: rest.promisedDate || null,
    promisedTime: rest.promisedTime || null,
    technicianId: rest.technicianId || null,
  };
}

/** What a comeback takes over from the first order. */
export function comebackValues({ id, customerId, imei, brand, model }: Repair): Partial<IntakeValues> {
  return { comebackOf: id, underWarranty: true, customerId, imei: imei ?? '', brand, model };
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
