import { PDFDocument, registerStdFonts } from 'pdfkit';
import { toBlob } from 'pdfkit/output';
import Helvetica from 'pdfkit/standard-fonts/Helvetica';
import HelveticaBold from 'pdfkit/standard-fonts/HelveticaBold';
import { A4_POINTS, type TextLine } from '@/rules/report/page';
import { drawShapedText } from './shapedText';

registerStdFonts(Helvetica, HelveticaBold);

// What the PDF's built-in Helvetica can show.
const WESTERN_TEXT = /^[\x20-\x7e\xa0-\xff–—‘’“”•…€]*$/;

type Photos = Map<Element, ArrayBuffer>;

/** All at once, since each read waits for another process. */
async function readPhotos(report: Document): Promise<Photos> {
  const read = async (image: SVGImageElement): Promise<[Element, ArrayBuffer]> => [
    image,
    await (await fetch(image.href.baseVal)).arrayBuffer(),
  ];
  return new Map(await Promise.all([...report.querySelectorAll('image')].map(read)));
}

function draw(pdf: PDFKit.PDFDocument, element: Element, photos: Photos): void {
  const photo = photos.get(element);
  const text = (name: string): string => element.getAttribute(name) ?? '';
  const number = (name: string): number => Number(text(name));
  const [x, y, width, height] = [number('x'), number('y'), number('width'), number('height')];
  if (element instanceof SVGRectElement) {
    pdf.rect(x, y, width, height).fill(text('fill'));
  } else if (photo) {
    pdf.image(photo, x, y, { width, height });
  } else if (element instanceof SVGPathElement) {
    const { a, b, c, d, e, f } = element.transform.baseVal.getItem(0).matrix;
    pdf.save().transform(a, b, c, d, e, f).path(text('d'));
    if (text('fill') !== 'none') pdf.fill(text('fill'));
    else pdf.lineWidth(number('stroke-width')).lineCap('round').lineJoin('round').stroke(text('stroke'));
    pdf.restore();
  } else {
    const bold = text('font-weight') === 'bold';
    const line: TextLine = {
      text: element.textContent,
      size: number('font-size'),
      bold,
      color: text('fill'),
    };
    pdf.fillColor(line.color);
    if (!WESTERN_TEXT.test(line.text)) return drawShapedText(pdf, line, x, y);
    pdf.font(bold ? 'Helvetica-Bold' : 'Helvetica').fontSize(line.size);
    pdf.text(line.text, x, y, { lineBreak: false, baseline: 'alphabetic' });
  }
}

/** Writes the report's HTML, whose pages are SVG, as a PDF. The JPEGs go in unchanged. */
export async function writePdf(html: string): Promise<Blob> {
  const report = new DOMParser().parseFromString(html, 'text/html');
  const photos = await readPhotos(report);
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: report.title } });
  const written = toBlob(pdf);
  for (const page of report.querySelectorAll('svg')) {
    pdf.addPage({ size: [A4_POINTS.width, A4_POINTS.height], margin: 0 });
    for (const element of page.children) draw(pdf, element, photos);
  }
  pdf.end();
  return written;
}
