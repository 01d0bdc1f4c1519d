import type { CoordFormat } from './place.types';

export interface InspectorProfile {
  name: string;
  pfNumber: string;
  branchCode: string;
  coordFormat: CoordFormat;
  showMap: boolean;
  onlineLookup: boolean;
}
