// What a visit holds unless it is a repeat, until it is signed, and until it is finalized.

export const FIRST_VISIT = { repeatedVisitId: null, repeatedAccountNo: null, earlierPhotosPrinted: [] };
export const UNSIGNED = {
  signaturePath: null,
  signerName: null,
  isSignerTyped: false,
  signedContent: null,
  signedAt: null,
  signedOffset: null,
};
export const UNREPORTED = {
  pdfPath: null,
  printedHistory: null,
  pendingPdfPath: null,
  pdfCopied: false,
  pdfCopiedTo: null,
  reportLayout: null,
  copiesDue: false,
  finalizedAt: null,
  finalizedOffset: null,
};
