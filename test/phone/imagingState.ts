import type { Picture } from './picture';
import { phone } from './state';

const fresh = () => ({
  /** Every picture that the manipulator or the stage decoded, and that the manipulator or view-shot encoded. */
  decodes: [] as Picture[],
  encodes: [] as Picture[],
  /** What view-shot's next captures silently leave out. */
  captureMishaps: [] as ('photo' | 'band' | 'both' | 'marks')[],
  /** Each JPEG that was shared or put in the gallery, and each report that was printed or shared. */
  sent: [] as Uint8Array[],
  /** jpeg-js throws for pictures of this name. */
  undecodable: null as string | null,
});

const states = new WeakMap<object, ReturnType<typeof fresh>>();

/** The imaging fakes' part of the phone. It is new whenever the phone is. */
export function imaging() {
  if (!states.has(phone.disk)) states.set(phone.disk, fresh());
  return states.get(phone.disk)!;
}
