import assert from 'node:assert/strict';
import isEqual from 'lodash/isEqual';
import type { Marks, MarkShape, Turns } from '@/types/marks.types';
import { shown } from '../field';
import { imaging } from '../phone/imagingState';
import { hides, picturesIn } from '../phone/picture';
import { rows } from '../phone/sqlite';
import { phone, PICKED_FOLDER } from '../phone/state';

export const UNMARKED: Marks = { turns: 0, shapes: [] };

const SHAPES: MarkShape[] = [
  { kind: 'hide', x: 0.1, y: 0.1, width: 0.3, height: 0.1 },
  { kind: 'hide', x: 0.6, y: 0.85, width: 0.3, height: 0.1 },
  { kind: 'circle', x: 0.4, y: 0.4, width: 0.3, height: 0.2 },
];

export const marksFor = (pick: number): Marks => ({
  turns: (Math.floor(pick / 8) % 4) as Turns,
  shapes: SHAPES.filter((_, index) => ((pick + 1) >> index) % 2),
});

/** The invariant "nothing hidden ever leaves", judged by the files that the phone's fakes were handed. */
export class HiddenParts {
  /** By scene, as of the last Done. */
  private marks: Record<string, Marks> = {};
  private unsure?: { name: string; marks: Marks };
  private readonly seenInFolder = new Set<string>();

  /** A Done that failed or was killed may have stored its marks, or have left the earlier ones. */
  async whileMarking(name: string, marks: Marks, saving: Promise<void>) {
    this.verifySent();
    try {
      await saving;
      this.marks[name] = marks;
    } catch (error) {
      this.unsure = { name, marks };
      throw error;
    }
  }

  /** For data of a release that had none. */
  forgetMarks() {
    this.marks = {};
  }

  verifySent() {
    const inFolder = [...phone.disk].filter(
      ([uri]) => uri.startsWith(PICKED_FOLDER) && !this.seenInFolder.has(uri),
    );
    inFolder.forEach(([uri]) => this.seenInFolder.add(uri));
    const files = [...imaging().sent.splice(0), ...inFolder.map(([, bytes]) => bytes)];
    for (const picture of files.flatMap(picturesIn)) {
      assert.equal(picture.bands?.length, 1, `${picture.name} left without its band`);
      for (const shape of this.marks[picture.name]?.shapes ?? []) {
        assert.ok(
          shape.kind !== 'hide' || hides(picture, shape),
          `${picture.name} left with a hidden part showing`,
        );
      }
    }
  }

  /** After a start: the rows hold the marks of the last Done, and the stamps show exactly those. */
  verifyStored() {
    for (const row of rows('SELECT * FROM photos')) {
      const [picture, stored] = [shown(row.stampedPath), JSON.parse(row.marks)];
      if (isEqual(this.unsure, { name: picture.name, marks: stored })) this.marks[picture.name] = stored;
      const marks = this.marks[picture.name] ?? UNMARKED;
      assert.ok(isEqual(stored, marks), `${picture.name} has the wrong marks`);
      const boxes = marks.shapes.filter(({ kind }) => kind === 'hide');
      const drawn = [picture.turns ?? 0, SHAPES.filter((shape) => hides(picture, shape))];
      assert.ok(isEqual(drawn, [marks.turns, boxes]), `the stamp of ${picture.name} is out of date`);
    }
    this.unsure = undefined;
  }
}
