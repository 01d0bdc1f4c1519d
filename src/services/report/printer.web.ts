import { bestEffort } from '@/services/shared/errorLog';

// expo-print makes no file in a browser. The writer is a bundle of its own, kept out of the way of
// start-up but fetched soon after it, since the connection may be gone when a report is due.
const loadWriter = (): Promise<typeof import('./pdf/writePdf')> => import('./pdf/writePdf');
window.addEventListener('load', () => setTimeout(() => bestEffort('load the PDF writer', loadWriter())), {
  once: true,
});

export async function printPdf(html: string): Promise<string> {
  const { writePdf } = await loadWriter();
  return URL.createObjectURL(await writePdf(html));
}
