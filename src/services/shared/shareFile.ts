import { shareAsync } from 'expo-sharing';
import { files } from '@/services/storage/files';

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

let isSheetOpen = false;

/** Opens the system's share sheet with a stored file, unless one is open: Android rejects a second. */
export async function shareFile(path: string): Promise<void> {
  if (isSheetOpen) return;
  isSheetOpen = true;
  try {
    await shareAsync(await files.uri(path), TYPES[path.slice(-3) as keyof typeof TYPES]);
  } finally {
    isSheetOpen = false;
  }
}
