import type { StampFacts } from '@/types/photo.types';
import { pointOf } from './coordinates';

export function lacksAddress(photo: StampFacts): boolean {
  return pointOf(photo) !== null && photo.address === null;
}
