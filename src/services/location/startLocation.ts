import type { StorageServices } from '@/services/storage/openStorage';
import { AddressBook } from './addressBook';

export interface LocationServices {
  addresses: AddressBook;
}

export function startLocation({ database, profile }: StorageServices): LocationServices {
  return { addresses: new AddressBook(database, profile) };
}
