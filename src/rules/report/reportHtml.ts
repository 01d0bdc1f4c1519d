import escape from 'lodash/escape';
import type { ReportContent } from '@/types/report.types';
import { detailSheets, REPORT_TITLE } from './detailSheets';
import { footer } from './footer';
import { INK, REPORT_FONTS, SHEET, type Drawing, type Sheet } from './page';
import { pairSheets } from './pairSheets';
import { photoSheets } from './photoSheets';
import { SIGNATURE_STROKE_WIDTH } from './signature';

// Each page is an inline SVG that scales with the paper's width. Phones disagree on the size of a
// millimetre, run no script while printing and lack page counters, so no flow is left to them.

const STYLE = `
@page { size: A4; margin: 0 }
body { margin: 0; -webkit-text-size-adjust: none }
svg { display: block; width: 100%; height: auto; background: #fff; break-inside: avoid; font-family: ${REPORT_FONTS} }
svg + svg { break-before: page; page-break-before: always }
@media screen { body { background: ${INK.heading} } svg + svg { margin-top: 2% } }`;

function element(name: string, attributes: Record<string, string | number>, content = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => {
    return ` ${key}="${typeof value === 'number' ? Number(value.toFixed(2)) : value}"`;
  });
  return `<${name}${pairs.join('')}>${content}</${name}>`;
}

const placing = ({ x, y, scale }: { x: number; y: number; scale: number }): string =>
  `matrix(${scale} 0 0 ${scale} ${x} ${y})`;

/** Only text comes from the inspector, and it is escaped. Attributes are the app's own. */
function markup(drawing: Drawing): string {
  const { x, y } = drawing;
  switch (drawing.kind) {
    case 'text': {
      const font = { 'font-size': drawing.size, 'font-weight': drawing.bold ? 'bold' : 'normal' };
      return element('text', { x, y, ...font, fill: drawing.color }, escape(drawing.text));
    }
    case 'box':
      return element('rect', { x, y, width: drawing.width, height: drawing.height, fill: drawing.color });
    case 'photo':
      return element('image', { x, y, width: drawing.width, height: drawing.height, href: drawing.source });
    case 'shape':
      return element('path', { d: drawing.path, transform: placing(drawing), fill: '#000000' });
    case 'ink':
      return element('path', {
        d: drawing.path,
        transform: placing(drawing),
        fill: 'none',
        stroke: INK.heading,
        'stroke-width': SIGNATURE_STROKE_WIDTH,
        'stroke-linecap': 'round',
        'stroke-linejoin': 'round',
      });
  }
}

export function reportSheets(content: ReportContent): Sheet[] {
  const sheets = [...detailSheets(content), ...photoSheets(content), ...pairSheets(content)];
  return sheets.map((sheet, index) => [
    ...sheet,
    ...footer(content.visit, `${index + 1} of ${sheets.length}`),
  ]);
}

export function reportHtml(content: ReportContent): string {
  const viewBox = `0 0 ${SHEET.width} ${SHEET.height}`;
  const pages = reportSheets(content).map((sheet) =>
    element('svg', { viewBox, ...SHEET }, sheet.map(markup).join('\n')),
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<title>${REPORT_TITLE}</title><style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}
