import { shareAsync } from 'expo-sharing';
import { files } from '@/services/storage/files';

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

/** Opens the system's share sheet with a stored file. Android rejects a second while one is open. */
export async function shareFile(path: string): Promise<void> {
  await shareAsync(await files.uri(path), TYPES[path.slice(-3) as keyof typeof TYPES]);
}
