// What a visit holds until it is signed, and until it is finalized.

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
  pendingPdfPath: null,
  pdfCopied: false,
  pdfCopiedTo: null,
  reportLayout: null,
  copiesDue: false,
  finalizedAt: null,
  finalizedOffset: null,
};
