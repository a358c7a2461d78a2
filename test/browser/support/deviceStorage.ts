import type { Page } from 'playwright-core';

/** All that the app keeps in a browser: `localStorage`, and SQLite's files, as Latin-1 text by path. */
export interface DeviceStorage {
  values: Record<string, string>;
  files: Record<string, string>;
}

export const readDevice = (page: Page): Promise<DeviceStorage> =>
  page.evaluate(async () => {
    const files = {};
    for await (const [folderName, folder] of await navigator.storage.getDirectory()) {
      for await (const [name, handle] of folder) {
        const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
        files[`${folderName}/${name}`] = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      }
    }
    return { values: { ...localStorage }, files };
  });

export const writeDevice = (page: Page, storage: DeviceStorage) =>
  page.evaluate(async ({ values, files }) => {
    Object.assign(localStorage, values);
    for (const [path, text] of Object.entries(files)) {
      const [folderName, name] = path.split('/');
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(Uint8Array.from(text, (letter) => letter.charCodeAt(0)));
      await file.close();
    }
  }, storage);

/** Rejects if SQLite is writing just then, so poll it. */
export async function deviceHolds(page: Page, words: string) {
  const { values, files } = await readDevice(page);
  return Object.values({ ...values, ...files }).some((text) => text.includes(words));
}
