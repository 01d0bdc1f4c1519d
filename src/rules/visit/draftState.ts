// What a visit holds until it is signed, and until it is finalized.

export const UNSIGNED = { signaturePath: null, signerName: null };
export const UNREPORTED = {
  pdfPath: null,
  pdfCopied: false,
  copiesDue: false,
  finalizedAt: null,
  finalizedOffset: null,
};
