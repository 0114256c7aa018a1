import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Connection, Sql } from '../store/connection';
import { readPhoto, type PhotoKey } from '../store/photos';
import { copiesIn, inCopy } from './kept-copies';

interface ListedPhoto extends PhotoKey {
  position: number;
}

const OUR_FILES = /^\d+-[\da-f-]{36}\.jpg/;

/** A photo never changes, so the daily backups in a folder share one copy of each, kept here. */
export const photoFolderIn = (backupFolder: string): string => join(backupFolder, 'photos');

// The position tells apart two shops' photos with one id, and one that took a removed photo's id.
const fileName = ({ position, id }: ListedPhoto): string => `${position}-${id}.jpg`;

function photosIn(sql: Sql): Promise<ListedPhoto[]> {
  return sql.selectFrom('repairPhoto').select(['shopId', 'id', 'position']).$castTo<ListedPhoto>().execute();
}

/** The photos that a database lists without holding their pictures. */
function photosLacking(sql: Sql): Promise<ListedPhoto[]> {
  return sql
    .selectFrom('repairPhoto as r')
    .leftJoin('photo as p', (on) => on.onRef('p.shopId', '=', 'r.shopId').onRef('p.id', '=', 'r.id'))
    .select(['r.shopId', 'r.id', 'r.position'])
    .where('p.id', 'is', null)
    .$castTo<ListedPhoto>()
    .execute();
}

export async function saveNewPhotos(from: Connection, backupFolder: string): Promise<void> {
  const folder = photoFolderIn(backupFolder);
  for (const photo of await photosIn(from.sql)) {
    const file = join(folder, fileName(photo));
    const bytes = !existsSync(file) && (await readPhoto(from, photo));
    if (!bytes) continue;
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${file}.partial`, bytes, { flush: true });
    renameSync(`${file}.partial`, file);
  }
}

/** Within a write: fills in the pictures that a daily backup left out. Gives how many it could not find. */
export async function bringBackPhotos(to: Connection, backupFolder: string): Promise<number> {
  let missing = 0;
  for (const photo of await photosLacking(to.sql)) {
    const file = join(photoFolderIn(backupFolder), fileName(photo));
    if (existsSync(file)) to.insert('photo', { shopId: photo.shopId, id: photo.id, bytes: readFileSync(file) });
    else missing++;
    await to.sent;
  }
  return missing;
}

/** Deletes the pictures that no backup in the folder needs. If one cannot be read, it deletes none. */
export async function dropUnneededPhotos(backupFolder: string): Promise<void> {
  const folder = photoFolderIn(backupFolder);
  if (!existsSync(folder)) return;
  const unneeded = new Set(readdirSync(folder).filter((name) => OUR_FILES.test(name)));
  for (const file of copiesIn(backupFolder))
    for (const photo of (await inCopy(file, 'photo', photosLacking)) ?? []) unneeded.delete(fileName(photo));
  for (const name of unneeded) rmSync(join(folder, name));
}
