import sharp, { type Region } from 'sharp';
import { blurredScene, darkScene, plainScene, quarteredScene, siteScene } from './scenes';

// Generated photos for the check of blur and darkness, by the verdict that each deserves.

export type Scenes = Record<string, () => Promise<Buffer>>;

const [WIDTH, HEIGHT] = [900, 1200];

/** An SVG as a camera would see it: through a lens, and with its sensor's noise. */
async function photographed(body: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${body}</svg>`;
  return withNoise(await sharp(Buffer.from(svg)).blur(0.7).jpeg({ quality: 95 }).toBuffer());
}

async function withNoise(jpeg: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const noisy = new Uint8ClampedArray(data);
  for (let at = 0, seed = 1; at < noisy.length; at += 1) {
    seed = (seed * 16807) % 2147483647;
    noisy[at] = (data[at] ?? 0) + (seed % 13) - 6;
  }
  return sharp(noisy, { raw: info }).jpeg({ quality: 90 }).toBuffer();
}

/** `siteScene`, smeared by 2% of its height at an angle in degrees. */
export async function shakenScene(index: number, angle: number): Promise<Buffer> {
  const side = 25;
  const kernel = Array<number>(side * side).fill(0);
  for (let step = -12; step <= 12; step += 0.25) {
    const [x, y] = [Math.cos, Math.sin].map((part) => 12 + Math.round(step * part((angle * Math.PI) / 180)));
    kernel[(y ?? 0) * side + (x ?? 0)] = 1;
  }
  const site = sharp(await siteScene(index, WIDTH, HEIGHT));
  return withNoise(
    await site.convolve({ width: side, height: side, kernel }).jpeg({ quality: 95 }).toBuffer(),
  );
}

/** A part of `subject`, set into `ground`. */
async function inset(ground: Promise<Buffer>, subject: Promise<Buffer>, area: Region): Promise<Buffer> {
  const input = await sharp(await subject)
    .extract(area)
    .toBuffer();
  return sharp(await ground)
    .composite([{ input, ...area }])
    .jpeg({ quality: 90 })
    .toBuffer();
}

const LARGE_AREA = { left: 200, top: 400, width: 500, height: 450 };
const SMALL_AREA = { left: 330, top: 480, width: 280, height: 280 };

/** Text from edge to edge at 1200×1600, blurred by `sigma` pixels. */
async function fullPage(fontSize: number, sigma: number): Promise<Buffer> {
  const words = 'the borrower declares that the stock listed here is held at the site and is insured '.repeat(
    3,
  );
  const lines = repeat(
    Math.ceil(1600 / (1.4 * fontSize)),
    (i) => `<text y="${(i + 1) * 1.4 * fontSize}">${words.slice((i * 17) % 80)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" font-family="serif" font-size="${fontSize}"><rect width="100%" height="100%" fill="#fff"/>${lines}</svg>`;
  return sharp(Buffer.from(svg)).blur(sigma).jpeg({ quality: 90 }).toBuffer();
}

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const tilted = (angle: number, body: string): string => `<g transform="rotate(${angle} 450 600)">${body}</g>`;

const SOFT =
  '<filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="28"/></filter>';
const WALL = `<radialGradient id="wall" cx="0.3" cy="0.2" r="1"><stop stop-color="#E4DCC8"/><stop offset="1" stop-color="#A39B88"/></radialGradient>
  <rect width="100%" height="100%" fill="url(#wall)"/>`;
const SKY = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3F86D0"/><stop offset="1" stop-color="#CFE4F5"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>`;
const CLOUDS = repeat(
  3,
  (i) =>
    `<ellipse cx="${200 + i * 260}" cy="${250 + i * 190}" rx="190" ry="60" fill="#ffffffd0" filter="url(#soft)"/>`,
);
const PAGE = `<rect x="60" y="60" width="780" height="1080" fill="#F4F2EC"/>${repeat(30, (i) => `<text x="110" y="${150 + i * 30}" font-size="17" font-family="serif" fill="#333">${i + 1}. The borrower declares that the stock listed here is held at the site.</text>`)}`;
const METER = `<rect x="300" y="430" width="300" height="360" rx="20" fill="#D8D8D4"/><rect x="335" y="480" width="230" height="70" fill="#9AA88C"/>
  <text x="345" y="535" font-size="52" font-family="monospace" fill="#222">04821.7</text>`;
const SLATS = repeat(
  50,
  (i) => `<rect x="-600" y="${i * 50 - 600}" width="2100" height="16" opacity="0.5"/>`,
);
const GOODS = repeat(
  400,
  (i) =>
    `<circle cx="${(i * 211) % WIDTH}" cy="${(i * 337) % HEIGHT}" r="${12 + (i % 17)}" fill="hsl(${i * 47} 50% ${25 + (i % 4) * 12}%)" stroke="#222" stroke-width="3"/>`,
);
const NIGHT = '<rect width="100%" height="100%" fill="#0C0A08"/>';

export const SHARP_SCENES: Scenes = {
  site: () => siteScene(0, WIDTH, HEIGHT),
  'large site': () => siteScene(3, 2048, 1536),
  'low resolution': () => siteScene(2, 320, 240),
  'shallow focus': () => inset(blurredScene(1), siteScene(1, WIDTH, HEIGHT), LARGE_AREA),
  'small subject on a soft ground': () => inset(blurredScene(1), photographed(WALL + GOODS), SMALL_AREA),
  'shop window at night': () => inset(darkScene(1), photographed(WALL + GOODS), LARGE_AREA),
  'full page': () => fullPage(28, 1),
  'flat colour': () => plainScene('blue'),
  'flat navy': () => photographed('<rect width="100%" height="100%" fill="#023047"/>'),
  'four colours': () => quarteredScene(1200, 800).jpeg().toBuffer(),
  wall: () => photographed(WALL),
  'wall in shadow': () =>
    photographed(`${WALL}${SOFT}<circle cx="700" cy="900" r="420" opacity="0.25" filter="url(#soft)"/>`),
  'wall and floor': () =>
    photographed(WALL + tilted(12, '<rect x="-600" y="900" width="2100" height="900" fill="#55483C"/>')),
  shutter: () => photographed(WALL + tilted(7, SLATS)),
  sky: () => photographed(SKY),
  clouds: () => photographed(SKY + SOFT + CLOUDS),
  document: () => photographed(WALL + tilted(-3, PAGE)),
  meter: () => photographed(WALL + tilted(4, METER)),
};

export const BLURRED_SCENES: Scenes = {
  'out of focus': () => blurredScene(),
  'far out of focus': async () =>
    sharp(await siteScene(2, WIDTH, HEIGHT))
      .blur(35)
      .toBuffer(),
  'out of focus, with noise': async () => withNoise(await blurredScene(4)),
  'document out of focus': async () =>
    withNoise(
      await sharp(await photographed(WALL + PAGE))
        .blur(6)
        .toBuffer(),
    ),
  ...Object.fromEntries(
    [22, 28, 40].map((fontSize) => [`full page of ${fontSize} px text`, () => fullPage(fontSize, 5)]),
  ),
  ...Object.fromEntries(
    [0, 25, 45, 90, 115, 160].map((angle, index) => [`shaken at ${angle}°`, () => shakenScene(index, angle)]),
  ),
};

export const DARK_SCENES: Scenes = {
  night: () => darkScene(),
  'night, with noise': async () => withNoise(await darkScene(2)),
  dusk: async () =>
    sharp(await siteScene(1, WIDTH, HEIGHT))
      .linear(0.2)
      .toBuffer(),
  'one lamp': () => photographed(`${NIGHT}<circle cx="600" cy="300" r="170" fill="#FFF3C4"/>`),
  'dim lamp': () => photographed(`${NIGHT}<circle cx="600" cy="300" r="170" fill="#C8A060"/>`),
  window: () =>
    photographed(
      `${NIGHT}<rect x="250" y="200" width="420" height="520" fill="#C9D8E8"/><path d="M460 200v520M250 400h420" stroke="#111" stroke-width="18"/>`,
    ),
  'small screen': () => inset(darkScene(1), photographed(WALL + PAGE), { ...SMALL_AREA, height: 200 }),
  'covered lens': () => photographed('<rect width="100%" height="100%"/>'),
};
