import type { ReportContent } from '@/types/report.types';
import { eventTimeText } from './clockRows';
import { BODY, INK, type Drawing, type TextLine } from './page';
import { SIGNATURE_BOX } from './signature';
import { inkSignerOf } from './signedContent';
import { fitLines, ruleAt, setLines } from './textBlock';

const GAP = 6;
const plain = (text: string): TextLine => ({ text, size: 9.5, color: INK.text });

export const signatureHeight = ({ signature }: ReportContent): number => (signature === null ? 20 : 72);

export function signatureBlock(content: ReportContent, top: number): Drawing[] {
  const { signature, visit } = content;
  if (signature === null) return [ruleAt(top), ...setLines([plain('Not signed')], BODY.x, top + GAP)];

  const { signedAt: at, signedOffset: tzOffset, inspectorName, pfNumber } = visit;
  const signer = inkSignerOf(visit);
  const height = signatureHeight(content) - GAP;
  const scale = height / SIGNATURE_BOX.height;
  const indent = SIGNATURE_BOX.width * scale + 2 * GAP;
  const paragraphs = [
    { ...plain('Signed by'), color: INK.muted },
    { text: signer, size: 11, bold: true, color: INK.heading },
    // The number is the inspector's, and must not pass for another signer's.
    plain(`${signer === inspectorName ? '' : "Inspector's "}PF number ${pfNumber}`),
    plain(
      at && tzOffset
        ? `Signed on ${eventTimeText(visit, 'signed', { at, tzOffset })}`
        : 'Time of signing not recorded',
    ),
  ];
  return [
    ruleAt(top),
    { kind: 'ink', path: signature, x: BODY.x, y: top + GAP, scale },
    ...setLines(fitLines(paragraphs, { width: BODY.width - indent, height }), BODY.x + indent, top + GAP),
  ];
}
