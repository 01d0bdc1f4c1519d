import type { ClockNotes } from './clock.types';
import type { Photo } from './photo.types';
import type { EarlierPhotoPrinted, History, PrintedHistory } from './repeat.types';

/** The Visit Form's fields, as text. */
export interface VisitFields {
  inspectorName: string;
  pfNumber: string;
  branchCode: string;
  activity: string;
  borrower: string;
  loanAccountNo: string;
  loanAmountText: string;
  loanType: string;
  remarks: string;
}

/** A PDF that finalized its visit. Null is what an earlier format did not note. */
export interface IssuedPdf {
  path: string;
  revision: number | null;
  isSigned: boolean | null;
}

export interface Visit extends Omit<VisitFields, 'loanAccountNo' | 'loanType'> {
  id: string;
  status: 'draft' | 'finalized' | 'erasing';
  loanAccountNo: string | null;
  loanAmount: number | null;
  loanType: string | null;
  /** The visit that this one was started from, and the account that it had then. See `isLinked`. */
  repeatedVisitId: string | null;
  repeatedAccountNo: string | null;
  /** Of the current PDF. */
  printedHistory: PrintedHistory | null;
  /** The repeated visit's photos that any of its PDFs shows. */
  earlierPhotosPrinted: EarlierPhotoPrinted[];
  signaturePath: string | null;
  signerName: string | null;
  /** Otherwise the signer follows the inspector's name. */
  isSignerTyped: boolean;
  /** What the signature was given for. It holds only while the visit's content equals this. */
  signedContent: string | null;
  /** Null too for a signature stored in format 1. */
  signedAt: string | null;
  signedOffset: string | null;
  pdfPath: string | null;
  /** Oldest first, the current one too. Read it through `issuedPdfsOf`, which adds those of earlier formats. */
  issuedPdfs: IssuedPdf[];
  /** The paths of those that show a part which a photo hid when it was deleted forever. */
  withheldPdfs: string[];
  /** Set while a PDF is being moved in. After a kill it names a file that never was a report. */
  pendingPdfPath: string | null;
  /** Whether the current PDF has a copy in public storage. */
  pdfCopied: boolean;
  /** The name of the folder that took that copy, if known. */
  pdfCopiedTo: string | null;
  /** The version of the layout in which the current PDF was printed. */
  reportLayout: number | null;
  /** Set from finalizing until the public copies have been tried. */
  copiesDue: boolean;
  clock: ClockNotes;
  createdAt: string;
  createdOffset: string;
  updatedAt: string;
  finalizedAt: string | null;
  finalizedOffset: string | null;
}

/** A visit with all its photos, in any state: the unit that is read and changed. */
export interface VisitRecord {
  visit: Visit;
  photos: Photo[];
  /** Undefined only where earlier visits play no part. It is not optional, so that no copy drops it unseen. */
  history: History | undefined;
}

export interface VisitSummary extends Pick<
  Visit,
  'id' | 'status' | 'activity' | 'borrower' | 'loanAccountNo' | 'createdAt' | 'createdOffset'
> {
  photoCount: number;
  firstAddress: string | null;
  /** How many later visits have a report that shows this one's photos. */
  laterReportCount: number;
}
