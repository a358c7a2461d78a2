import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are equally deep, so one relative path serves both.
const fromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const migrationsFolder = fromServer('migrations');
export const webBuildFolder = fromServer('../app/dist');
export const appAssetsFolder = fromServer('../app/assets');
