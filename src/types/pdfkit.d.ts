// The browser entry points of pdfkit, which its published types lack.
declare module 'pdfkit' {
  export const PDFDocument: PDFKit.PDFDocument;
  export function registerStdFonts(...fonts: unknown[]): void;
}
declare module 'pdfkit/output' {
  export function toBlob(document: PDFKit.PDFDocument): Promise<Blob>;
}
declare module 'pdfkit/standard-fonts/*' {
  const metrics: unknown;
  export default metrics;
}
