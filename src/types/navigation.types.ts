import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

type InVisit = { visitId: string };
/** By lineage, so that a screen follows its photo through retakes. */
type OnPhoto = InVisit & { lineageId: string };

export type Routes = {
  Visits: undefined;
  Settings: undefined;
  /** `isNew` until it is saved with Save Draft or Next. `from` when Review opened it, to come back. `repeats` is the visit that a new one starts from. */
  VisitForm: InVisit & { isNew?: 'yes'; from?: 'Review'; repeats?: string };
  Camera: InVisit;
  Review: InVisit;
  Preview: OnPhoto;
  Mark: OnPhoto;
  /** `isRepeat` when it follows straight on another retake. */
  Retake: OnPhoto & { isRepeat?: 'yes' };
  Compare: OnPhoto & { previousId: string };
  ThenAndNow: OnPhoto;
  Removed: InVisit;
  RemovedPhoto: InVisit & { photoId: string };
  Signature: InVisit;
  Report: InVisit;
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
