/** `48 KB`, `1.6 MB`, `12.0 GB` */
export function sizeText(bytes: number): string {
  if (bytes <= 999e3) return `${Math.ceil(bytes / 1e3)} KB`;
  return bytes < 999.95e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}

/** `1 photo`, `2 photos` */
export const countText = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
