import { FIELD_NAMES, fieldsOf, VISIT_FIELDS, type FieldName } from '@/rules/visit/visitFields';
import type { ReportContent } from '@/types/report.types';
import { clockRows, eventTimeText } from './clockRows';
import { lastVisitRows } from './lastVisitRow';
import { BODY, INK, type Sheet } from './page';
import { replacementText } from './revisions';
import { CODE_MARGIN, CODE_SIDE, siteCode } from './siteCode';
import { siteRows } from './siteRows';
import { heightOf, ruleAt, setLines, wrapLines } from './textBlock';

export const REPORT_TITLE = 'Field Visit Report';
const HEADER_HEIGHT = CODE_SIDE + CODE_MARGIN + 2;
const LABEL_WIDTH = 145;
const PADDING = 7;
const TEXT_SIZE = 10.5;
const BOTTOM = BODY.y + BODY.height;

function header({ visit, photos, generated }: ReportContent): Sheet {
  const title = { text: REPORT_TITLE, size: 22, bold: true, color: INK.heading };
  const date = {
    text: `Generated ${eventTimeText(visit, 'generated', generated)}`,
    size: TEXT_SIZE,
    color: INK.muted,
  };
  const replacement = replacementText(visit);
  const revision = replacement
    ? [{ text: replacement, size: TEXT_SIZE, bold: true, color: INK.heading }]
    : [];
  return [
    ...setLines([title, date, ...revision], BODY.x, BODY.y),
    ...siteCode(photos.map(({ photo }) => photo)),
    ruleAt(BODY.y + HEADER_HEIGHT - 2, 2, INK.heading),
  ];
}

function tableRows(content: ReportContent): [label: string, value: string, isFlag?: boolean][] {
  const { visit, photos } = content;
  const fields = fieldsOf(visit);
  const rowOf = (name: FieldName): [string, string] => [VISIT_FIELDS[name].label, fields[name] || '–'];
  return [
    [
      'Visit started',
      eventTimeText(visit, 'started', { at: visit.createdAt, tzOffset: visit.createdOffset }),
    ],
    ...clockRows(content),
    ...FIELD_NAMES.filter((name) => name !== 'remarks').map(rowOf),
    ...siteRows(photos.map(({ photo }) => photo)),
    ...lastVisitRows(content),
    // Last, since they can run over pages, and the rest belongs on the first.
    rowOf('remarks'),
  ];
}

/** The header and the details table. A long value carries on over as many sheets as it needs. */
export function detailSheets(content: ReportContent): Sheet[] {
  const sheets = [header(content)];
  let y = BODY.y + HEADER_HEIGHT;
  for (const [label, text, isFlag] of tableRows(content)) {
    const value = { text, size: TEXT_SIZE, bold: isFlag, color: isFlag ? INK.flag : INK.text };
    const waiting = wrapLines(value, BODY.width - LABEL_WIDTH - 2 * PADDING);
    for (let heading = label; waiting.length > 0;) {
      const room = Math.floor((BOTTOM - y - 2 * PADDING) / heightOf([value]));
      if (room < 1) {
        sheets.push([]);
        y = BODY.y;
        continue;
      }
      const lines = waiting.splice(0, room);
      const height = heightOf(lines) + 2 * PADDING;
      sheets
        .at(-1)
        ?.push(
          { kind: 'box', color: INK.shade, x: BODY.x, y, width: LABEL_WIDTH, height },
          ...setLines(
            [{ ...value, text: heading, bold: true, color: INK.heading }],
            BODY.x + PADDING,
            y + PADDING,
          ),
          ...setLines(lines, BODY.x + LABEL_WIDTH + PADDING, y + PADDING),
          ruleAt(y + height - 0.6),
        );
      y += height;
      heading = `${label} (continued)`;
    }
  }
  return sheets;
}
