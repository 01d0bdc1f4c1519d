import type { LocationServices } from './location/startLocation';
import type { ReportServices } from './report/startReports';
import type { StampServices } from './stamp/startStamping';
import type { StorageServices } from './storage/openStorage';

/** The parts that hold state for as long as the app runs. */
export type Services = StorageServices & LocationServices & StampServices & ReportServices;
