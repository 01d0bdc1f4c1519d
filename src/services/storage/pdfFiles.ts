import { issuedPdfsOf } from '@/rules/report/revisions';
import { folderOf, visitFolder } from '@/rules/shared/paths';
import type { StoredPdf } from '@/types/report.types';
import type { IssuedPdf, Visit } from '@/types/visit.types';
import { files } from './files';

const TAIL_BYTES = 32;

/** Null if the file is missing or cut off. */
export async function wholePdf(path: string): Promise<StoredPdf | null> {
  const file = await files.open(path);
  if (!file || file.size < TAIL_BYTES) return null;
  const tail = await file.read(file.size - TAIL_BYTES, TAIL_BYTES);
  return String.fromCharCode(...tail).includes('%%EOF') ? { path, bytes: file.size } : null;
}

/** The visit's report folders but the current one. `pdf` is null for one that holds no report. */
export async function otherReportFolders(visit: Visit): Promise<{ folder: string; pdf: StoredPdf | null }[]> {
  const home = visitFolder(visit.id);
  const folders = (await files.list(home))
    .filter((name) => name.startsWith('report_'))
    .map((name) => `${home}/${name}`)
    .filter((folder) => folder !== folderOf(visit.pdfPath ?? ''));
  return Promise.all(
    folders.map(async (folder) => {
      const name = (await files.list(folder)).find((entry) => entry.endsWith('.pdf'));
      const path = `${folder}/${name}`;
      return { folder, pdf: name && path !== visit.pendingPdfPath ? await wholePdf(path) : null };
    }),
  );
}

/** The files of the reports from before the visit was reopened. */
export async function earlierPdfs(visit: Visit): Promise<StoredPdf[]> {
  return (await otherReportFolders(visit)).flatMap(({ pdf }) => pdf ?? []);
}

/** Every revision so far, and the earlier ones whose files are still whole. Both oldest first. */
export async function readIssuedPdfs(visit: Visit): Promise<{ all: IssuedPdf[]; earlier: IssuedPdf[] }> {
  const paths = (await earlierPdfs(visit)).map(({ path }) => path);
  const all = issuedPdfsOf(visit, paths);
  return { all, earlier: all.filter(({ path }) => paths.includes(path)) };
}
