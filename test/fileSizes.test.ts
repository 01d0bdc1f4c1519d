import { files } from '@/services/storage/files';
import { phone } from './phone/state';

const put = (path: string, bytes: number) => files.write(path, new Uint8Array(bytes));

test('the space used follows every change', async () => {
  await put('SQLite/inspections.db', 7);
  await put('visits/a/1/original.jpg', 100);
  await put('visits/b/1/original.jpg', 2_000);
  await put('visits/b/2/original.jpg', 30_000);
  expect([await files.sizeOf('visits/b'), await files.sizeOf('visits/none')]).toEqual([32_000, 0]);
  expect(await files.space()).toEqual({ usedBytes: 32_107, freeBytes: phone.freeBytes });

  await put('visits/a/report.pdf', 50);
  expect((await files.space()).usedBytes).toBe(32_157);
  await files.removeFolder('visits/b/2');
  await files.remove('visits/a/report.pdf');
  expect((await files.space()).usedBytes).toBe(2_107);
});
