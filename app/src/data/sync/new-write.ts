import { actions, checked, type ActionInput, type ActionName } from '@repair-shop/core';
import { linksOf } from './dependencies';
import type { Prediction } from './prediction';
import { QUEUE_FORMAT, textsIn, type QueuedWrite } from './queue';
import { subjectOf } from './subject';

export type NewWrite = { [Name in ActionName]: { action: Name; input: ActionInput<Name>; key: string } }[ActionName];

export interface PreparedWrite {
  write: QueuedWrite;
  /** Taken out of the input, for the secure store. */
  passcodeNote?: string;
}

type Given = Pick<QueuedWrite, 'action' | 'input' | 'key' | 'at' | 'order'> & { carriesPasscode?: boolean };

/** Runs a write on the prediction and gives it as the queue stores it. It throws the rules' refusal. */
export async function prepared(prediction: Prediction, given: Given): Promise<PreparedWrite> {
  const { action } = given;
  const typed = checked(actions[action].input, given.input).passcodeNote;
  const passcodeNote = typeof typed === 'string' ? typed : undefined;
  const input: Record<string, unknown> = JSON.parse(JSON.stringify(given.input));
  if (passcodeNote) delete input.passcodeNote;
  const carriesPasscode = typed === undefined ? given.carriesPasscode === true : passcodeNote !== undefined;
  const write = { ...given, input, carriesPasscode, currency: prediction.shop?.currency };

  const before = prediction.tables;
  const links = linksOf(action, input, await prediction.add(write), prediction.tables);
  const nameAmong = (ids: string[]): string => subjectOf(ids, prediction.tables, before);
  const subject = nameAmong(textsIn([links.repairId, input])) || nameAmong(links.touches);
  return { write: { format: QUEUE_FORMAT, ...write, ...links, subject, problems: null }, passcodeNote };
}
