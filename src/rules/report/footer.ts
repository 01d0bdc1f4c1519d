import compact from 'lodash/compact';
import { formatDay } from '@/rules/shared/time';
import type { Visit } from '@/types/visit.types';
import { BODY, INK, SHEET, type Drawing } from './page';
import { revisionName } from './revisions';
import { fitLines, ruleAt, setLines } from './textBlock';

const TOP = BODY.y + BODY.height + 6;
const TEXT_TOP = TOP + 4;
const NUMBER_WIDTH = 46;
const TYPE = { size: 9, color: INK.muted };

/** Names the visit on every page, so that a loose sheet can be traced. */
export function footer(visit: Visit, pageNumber: string): Drawing[] {
  const account = visit.loanAccountNo && `Account ${visit.loanAccountNo}`;
  const day = formatDay({ at: visit.createdAt, tzOffset: visit.createdOffset });
  const name = visit.borrower || (!account && visit.activity);
  const facts = compact([account, `Branch ${visit.branchCode}`, day, revisionName(visit)]);
  const paragraphs = compact([name, facts.join(' · ')]);
  const lines = fitLines(
    paragraphs.map((text) => ({ text, ...TYPE })),
    { width: BODY.width - NUMBER_WIDTH - 8, height: SHEET.height - TEXT_TOP },
  );
  return [
    ruleAt(TOP),
    ...setLines(lines, BODY.x, TEXT_TOP),
    ...setLines([{ text: pageNumber, ...TYPE }], BODY.x + BODY.width - NUMBER_WIDTH, TEXT_TOP),
  ];
}
