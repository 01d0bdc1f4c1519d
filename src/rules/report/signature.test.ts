import fc from 'fast-check';
import { samplePhoto, sampleVisit } from '@test/samples';
import { addInk, isSigned } from './signature';
import { lapseText, signatureHolds, signedContent } from './signedContent';

const pad = fc.integer({ min: 296, max: 576 }).map((width) => ({ width, height: width * 0.6 }));
const spot = fc.record({ x: fc.nat(250), y: fc.nat(150) });
const jitter = fc.record({ x: fc.integer({ min: -3, max: 3 }), y: fc.integer({ min: -3, max: 3 }) });

test('wobbling taps are no signature, however many and far apart; one short stroke among them is', () => {
  const property = fc.property(pad, fc.array(fc.tuple(spot, fc.array(jitter))), spot, (size, taps, start) => {
    let ink = '';
    for (const [at, moves] of taps) {
      ink = addInk(ink, at, size, true);
      for (const { x, y } of moves) ink = addInk(ink, { x: at.x + x, y: at.y + y }, size, false);
    }
    const initial = addInk(addInk(ink, start, size, true), { ...start, y: start.y + 16 }, size, false);
    expect([isSigned(ink), isSigned(initial)]).toEqual([false, true]);
  });
  fc.assert(property, { seed: 1 });
});

const [a, b] = [samplePhoto({ id: 'a', slot: 1 }), samplePhoto({ id: 'b', slot: 2 })];
const visit = sampleVisit({
  signaturePath: 'signature.svg',
  signedContent: signedContent({ visit: sampleVisit(), photos: [a, b] }),
});

test.each([
  [null, {}, [{ ...a, stampedPath: 'again.jpg', isQualityAccepted: true }, b]],
  ['an address', {}, [{ ...a, address: 'Found later', landmark: null }, b]],
  ['Loan type, Remarks', { remarks: 'x', loanType: 'y' }, [a, b]],
  ['the photos', {}, [a, { ...b, id: 'retake' }]],
  [
    'the order of the photos',
    {},
    [
      { ...a, slot: 2 },
      { ...b, slot: 1 },
    ],
  ],
  ['a caption', {}, [a, { ...b, caption: 'Gate' }]],
])('the pad names what changed: %s', (changed, fields, photos) => {
  const record = { visit: { ...visit, ...fields }, photos };
  expect(/signing: (.*?)\./.exec(lapseText(record) ?? '')?.[1] ?? null).toBe(changed);
  expect(signatureHolds(record)).toBe(changed === null);
});
