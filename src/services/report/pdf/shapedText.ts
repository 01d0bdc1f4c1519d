import { REPORT_FONTS, type TextLine } from '@/rules/report/page';
import { createPen } from '@/utils/canvas';

// Any script, with no font to ship: the browser shapes the line, and the PDF gets it as a stencil
// under invisible text that can be searched and copied.

const DOTS_PER_POINT = 6;
const ASCENT_EM = 1.15;
const HEIGHT_EM = 1.65;
const PAD_EM = 0.2;

type Pdf = PDFKit.PDFDocument;

function addObject(pdf: Pdf, dictionary: object, stream?: Uint8Array | string): PDFKit.PDFKitReference {
  const reference = pdf.ref(dictionary);
  reference.end(stream);
  return reference;
}

/** One bit a dot, set where there is ink. */
function stencilOf({ text, size, bold }: TextLine): { bits: Uint8Array; columns: number; rows: number } {
  const em = size * DOTS_PER_POINT;
  const pen = createPen(1, 1);
  const font = (pen.font = `${bold ? 'bold ' : ''}${em}px ${REPORT_FONTS}`);
  const columns = Math.ceil((pen.measureText(text).width + 2 * PAD_EM * em) / 8) * 8;
  const rows = Math.ceil(HEIGHT_EM * em);
  Object.assign(pen.canvas, { width: columns, height: rows });
  pen.font = font;
  pen.fillText(text, PAD_EM * em, ASCENT_EM * em);
  const { data } = pen.getImageData(0, 0, columns, rows);
  const isInk = (dot: number): boolean => (data[dot * 4 + 3] ?? 0) > 127 && (data[dot * 4 + 1] ?? 0) < 180;
  const bits = new Uint8Array((columns * rows) / 8).map((_, index) => {
    let byte = 0;
    for (let bit = 0; bit < 8; bit += 1) byte = byte * 2 + Number(isInk(index * 8 + bit));
    return byte;
  });
  return { bits, columns, rows };
}

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

/** A font of empty glyphs, each of which reads as one of `pieces`, from code 1. */
function invisibleFont(pdf: Pdf, pieces: string[]): PDFKit.PDFKitReference {
  const utf16 = (piece: string): string =>
    piece
      .split('')
      .map((unit) => hex(unit.charCodeAt(0), 4))
      .join('');
  const entries = pieces.map((piece, index) => `<${hex(index + 1, 2)}> <${utf16(piece)}>`);
  const meaning = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Line def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange ${entries.length} beginbfchar ${entries.join(' ')} endbfchar
endcmap CMapName currentdict /CMap defineresource pop end end`;
  return addObject(pdf, {
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, -200, 500, 800],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    CharProcs: { blank: addObject(pdf, {}, '500 0 d0') },
    Encoding: { Type: 'Encoding', Differences: [1, ...pieces.map(() => 'blank')] },
    FirstChar: 1,
    LastChar: pieces.length,
    Widths: pieces.map(() => 500),
    ToUnicode: addObject(pdf, {}, meaning),
  });
}

export function drawShapedText(pdf: Pdf, line: TextLine, x: number, baseline: number): void {
  const { bits, columns, rows } = stencilOf(line);
  const mask = {
    Type: 'XObject',
    Subtype: 'Image',
    ImageMask: true,
    Width: columns,
    Height: rows,
    Decode: [1, 0],
  };
  const stencil = addObject(pdf, mask, bits);
  const name = `Line${stencil.id}`;
  pdf.page.xobjects[name] = stencil;
  // Readers drop a glyph that stands for too long a text.
  const pieces = line.text.replace(/[\u202b\u202c]/g, '').match(/.{1,24}/gu) ?? [' '];
  const codes = pieces.map((_, index) => hex(index + 1, 2)).join('');
  pdf.page.fonts[name] = invisibleFont(pdf, pieces);

  const [width, height] = [columns / DOTS_PER_POINT, rows / DOTS_PER_POINT];
  const pad = PAD_EM * line.size;
  const bottom = baseline - ASCENT_EM * line.size + height;
  pdf
    .save()
    .transform(width, 0, 0, -height, x - pad, bottom)
    .addContent(`/${name} Do`)
    .restore();
  const stretch = ((width - 2 * pad) / ((pieces.length * line.size) / 2)) * 100;
  pdf.save().transform(1, 0, 0, -1, x, baseline);
  pdf.addContent(`BT 3 Tr /${name} ${line.size} Tf ${stretch.toFixed(1)} Tz <${codes}> Tj ET`).restore();
}
