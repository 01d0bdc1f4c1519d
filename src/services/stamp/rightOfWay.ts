import { settled } from '@/utils/async';

/** Long enough to bridge the gap between two shots of a run, and shorter than decoding the first. */
const LINGER_MS = 40;

/** Gives the shutter the right of way: stamping pauses between its steps while a shot is being stored. */
export class RightOfWay {
  private shot: Promise<void> | null = null;

  claim<T>(capture: Promise<T>): Promise<T> {
    const shot: Promise<void> = settled(capture)
      .then(() => new Promise((resolve) => setTimeout(resolve, LINGER_MS)))
      .then(() => {
        if (this.shot === shot) this.shot = null;
      });
    this.shot = shot;
    return capture;
  }

  async give(): Promise<void> {
    while (this.shot) await this.shot;
  }
}
