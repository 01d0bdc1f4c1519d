import type { CoordFormat } from './place.types';

export interface InspectorProfile {
  name: string;
  pfNumber: string;
  branchCode: string;
  /** The visit that set those three, whose corrections they follow until Settings changes one. */
  defaultsFrom?: string;
  coordFormat: CoordFormat;
  showMap: boolean;
  onlineLookup: boolean;
}
