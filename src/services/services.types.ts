import type { AddressBook } from './location/addressBook';
import type { PublicCopier } from './report/publicCopier';
import type { Reporter } from './report/reporter';
import type { Stamper } from './stamp/stamper';
import type { Database } from './storage/database';
import type { ProfileStore } from './storage/profileStore';
import type { VisitStore } from './storage/visitStore';

/** The parts that hold state for as long as the app runs. */
export interface Services {
  database: Database;
  profile: ProfileStore;
  visits: VisitStore;
  addresses: AddressBook;
  stamps: Stamper;
  copies: PublicCopier;
  reports: Reporter;
}
