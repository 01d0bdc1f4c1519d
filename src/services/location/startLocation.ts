import type { StorageServices } from '@/services/storage/openStorage';
import { AddressBook } from './addressBook';
import { LiveAddress } from './liveAddress';
import { Locator } from './locator';

export interface LocationServices {
  addresses: AddressBook;
  locator: Locator;
  liveAddress: LiveAddress;
}

export function startLocation({ database, profile, visits }: StorageServices): LocationServices {
  const addresses = new AddressBook(database, profile, visits);
  const locator = new Locator(visits);
  return { addresses, locator, liveAddress: new LiveAddress(addresses, locator) };
}
