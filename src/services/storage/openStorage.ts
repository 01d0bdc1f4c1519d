import { bestEffort } from '@/services/shared/errorLog';
import { claimStorage } from './claimStorage';
import { openDatabase, type Database } from './database';
import { files } from './files';
import { MIGRATIONS } from './migrations';
import { openProfileStore, type ProfileStore } from './profileStore';
import { holdReserve } from './reserve';
import { VisitFolders } from './visitFolders';
import { VisitStore } from './visitStore';

export interface StorageServices {
  database: Database;
  profile: ProfileStore;
  visits: VisitStore;
  folders: VisitFolders;
}

/** Opens what is stored, and never resets it. */
export async function openStorage(): Promise<StorageServices> {
  await claimStorage();
  await bestEffort('empty the caches', files.discardAll());
  const [database, profile] = await Promise.all([openDatabase(MIGRATIONS), openProfileStore()]);
  const visits = new VisitStore(database);
  holdReserve();
  bestEffort('renew the search texts', visits.ensureDerived());
  return { database, profile, visits, folders: new VisitFolders(visits) };
}
