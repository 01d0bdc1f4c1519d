import { bestEffort } from '@/utils/async';
import { dropPhoto, originalProblem, settlePending } from './camera/capture';
import { AddressBook } from './location/addressBook';
import { PublicCopier } from './report/publicCopier';
import { Reporter } from './report/reporter';
import type { Services } from './services.types';
import { Stamper } from './stamp/stamper';
import { claimStorage } from './storage/claimStorage';
import { openDatabase } from './storage/database';
import { finishErasingPhoto, finishErasingVisit } from './storage/erase';
import { files } from './storage/files';
import { openProfileStore } from './storage/profileStore';
import { listUnfinishedVisits } from './storage/queries';
import { VisitStore } from './storage/visitStore';

/** Settles interrupted captures before any screen shows; stamps, erasures and copies go on behind it. */
async function resumeVisit(services: Services, visitId: string): Promise<void> {
  const { visit, photos } = await services.visits.require(visitId);
  for (const photo of photos) {
    if (photo.state === 'pending') {
      if (await originalProblem(photo)) await dropPhoto(services, photo);
      // An interrupted retake goes to Removed: nobody saw it, so it must not replace anything.
      else await settlePending(services, photo, photo.lineageId === photo.id);
    }
    if (photo.state === 'erasing') bestEffort(finishErasingPhoto(services, photo));
    else if (photo.needsSweep || !photo.stampedPath) bestEffort(services.stamps.ensure(photo));
  }
  if (visit.copiesDue) bestEffort(services.copies.copy(visitId, 'resume'));
}

/** Opens what is stored, never resetting it, and picks up whatever a kill interrupted. */
export async function startServices(): Promise<Services> {
  await claimStorage();
  await bestEffort(files.discardAll());
  const [database, profile] = await Promise.all([openDatabase(), openProfileStore()]);
  const visits = new VisitStore(database);
  const addresses = new AddressBook(database, profile);
  const stamps = new Stamper(visits, addresses);
  const copies = new PublicCopier(visits);
  const reports = new Reporter(visits, stamps, copies);
  const services = { database, profile, visits, addresses, stamps, copies, reports };

  for (const { id, status } of await listUnfinishedVisits(database)) {
    if (status === 'erasing') bestEffort(finishErasingVisit(services, id));
    else await bestEffort(resumeVisit(services, id));
  }
  return services;
}
