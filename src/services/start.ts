import { bestEffort } from '@/services/shared/errorLog';
import { dropPhoto, originalProblem, settlePending } from './camera/capture';
import { startLocation } from './location/startLocation';
import { startReports } from './report/startReports';
import type { Services } from './services.types';
import { startStamping } from './stamp/startStamping';
import { finishErasingPhoto, finishErasingVisit } from './storage/erase';
import { openStorage } from './storage/openStorage';
import { listUnfinishedVisits } from './storage/queries';

/** Settles interrupted captures before any screen shows; stamps, erasures and copies go on behind it. */
async function resumeVisit(services: Services, visitId: string): Promise<void> {
  const { visit, photos } = await services.visits.require(visitId);
  for (const photo of photos) {
    if (photo.state === 'pending') {
      if (await originalProblem(photo)) await dropPhoto(services, photo);
      // An interrupted retake goes to Removed: nobody saw it, so it must not replace anything.
      else await settlePending(services, photo, photo.lineageId === photo.id);
    }
    if (photo.state === 'erasing') bestEffort('finish erasing a photo', finishErasingPhoto(services, photo));
    else if (photo.needsSweep || !photo.stampedPath)
      bestEffort('stamp a photo', services.stamps.ensure(photo, 'nobody'));
  }
  if (visit.copiesDue) bestEffort('resume the public copies', services.copies.copy(visitId, 'resume'));
}

/** Opens what is stored, never resetting it, and picks up whatever a kill interrupted. */
export async function startServices(): Promise<Services> {
  const storage = await openStorage();
  const location = startLocation(storage);
  const stamping = startStamping(storage, location);
  const services = { ...storage, ...location, ...stamping, ...startReports(storage, stamping) };

  for (const { id, status } of await listUnfinishedVisits(storage.database)) {
    if (status === 'erasing') bestEffort('finish erasing a visit', finishErasingVisit(services, id));
    else await bestEffort('resume a visit', resumeVisit(services, id));
  }
  return services;
}
