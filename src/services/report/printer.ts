import { printToFileAsync } from 'expo-print';
import { A4_POINTS } from '@/rules/report/page';
import { withDeadline } from '@/utils/async';

// Neither platform reports a print view that died.
const PRINT_TIMEOUT_MS = 90_000;

/** Resolves to a temporary file. The defaults would be US Letter, in the system's text size. */
export async function printPdf(html: string): Promise<string> {
  const printing = printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
  const { uri } = await withDeadline(printing, PRINT_TIMEOUT_MS, new Error('printing timed out'));
  // iOS resolves without a file when it could not render.
  if (!uri) throw new Error('the phone made no PDF');
  return uri;
}
