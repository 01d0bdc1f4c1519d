import { REPORT_FONTS, type TextLine } from '@/rules/report/page';
import { createCanvas } from '@/utils/canvas';

// Any script, with no font to ship: the browser shapes the line, and the PDF gets it as a stencil, or with
// emoji as a picture, under invisible text that can be searched and copied.

const DOTS_PER_POINT = 6;
const ASCENT_EM = 1.15;
const HEIGHT_EM = 1.65;
const PAD_EM = 0.2;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Presentation}\ufe0f]/u;

type Pdf = PDFKit.PDFDocument;
type Reference = PDFKit.PDFKitReference;

function addObject(pdf: Pdf, dictionary: object, stream?: Uint8Array | string): Reference {
  const reference = pdf.ref(dictionary);
  reference.end(stream);
  return reference;
}

function paint({ text, size, bold, color }: TextLine): ImageData {
  const em = size * DOTS_PER_POINT;
  const context = createCanvas(1, 1);
  const font = (context.font = `${bold ? 'bold ' : ''}${em}px ${REPORT_FONTS}`);
  const width = Math.ceil((context.measureText(text).width + 2 * PAD_EM * em) / 8) * 8;
  const height = Math.ceil(HEIGHT_EM * em);
  Object.assign(context.canvas, { width, height });
  Object.assign(context, { font, fillStyle: color });
  context.fillText(text, PAD_EM * em, ASCENT_EM * em);
  return context.getImageData(0, 0, width, height);
}

function addImage(pdf: Pdf, { width, height }: ImageData, kind: object, dots: Uint8Array): Reference {
  return addObject(pdf, { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, ...kind }, dots);
}

/** One bit a dot, set where there is ink. It prints in the current fill colour. */
function addStencil(pdf: Pdf, picture: ImageData): Reference {
  const { data } = picture;
  const bits = new Uint8Array(data.length / 32).map((_, index) => {
    let byte = 0;
    for (let bit = 0; bit < 8; bit += 1)
      byte = byte * 2 + Number((data[index * 32 + bit * 4 + 3] ?? 0) > 127);
    return byte;
  });
  return addImage(pdf, picture, { ImageMask: true, Decode: [1, 0] }, bits);
}

function addColourPicture(pdf: Pdf, picture: ImageData): Reference {
  const { data } = picture;
  const alpha = new Uint8Array(data.length / 4);
  const colour = new Uint8Array(alpha.length * 3);
  for (let dot = 0; dot < alpha.length; dot += 1) {
    for (let part = 0; part < 3; part += 1) colour[dot * 3 + part] = data[dot * 4 + part] ?? 0;
    alpha[dot] = data[dot * 4 + 3] ?? 0;
  }
  const SMask = addImage(pdf, picture, { ColorSpace: 'DeviceGray', BitsPerComponent: 8 }, alpha);
  return addImage(pdf, picture, { ColorSpace: 'DeviceRGB', BitsPerComponent: 8, SMask }, colour);
}

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

/** A font of empty glyphs, each of which reads as one of `pieces`, from code 1. */
function invisibleFont(pdf: Pdf, pieces: string[]): Reference {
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
  const picture = paint(line);
  const image = (EMOJI.test(line.text) ? addColourPicture : addStencil)(pdf, picture);
  const name = `Line${image.id}`;
  pdf.page.xobjects[name] = image;
  // Readers drop a glyph that stands for too long a text.
  const pieces = line.text.replace(/[\u202a-\u202d]/g, '').match(/.{1,24}/gu) ?? [' '];
  const codes = pieces.map((_, index) => hex(index + 1, 2)).join('');
  pdf.page.fonts[name] = invisibleFont(pdf, pieces);

  const [width, height] = [picture.width / DOTS_PER_POINT, picture.height / DOTS_PER_POINT];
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
