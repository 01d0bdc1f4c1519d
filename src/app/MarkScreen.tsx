import type { ReactNode } from 'react';
import { MarkWorkspace } from '@/components/review/mark/MarkWorkspace';
import { PhotoGone } from '@/components/review/PhotoGone';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { liveTake } from '@/rules/review/slots';

function Mark({ route, record }: VisitScreenProps<'Mark'>): ReactNode {
  const photo = liveTake(record.photos, route.params.lineageId);
  return photo ? <MarkWorkspace key={photo.id} photo={photo} /> : <PhotoGone visitId={record.visit.id} />;
}

export const MarkScreen = visitScreen(Mark, { needsDraft: true });
