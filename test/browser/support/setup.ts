import type { TestProject } from 'vitest/node';
import { exportWeb } from '../../../dev/app/exportWeb';

declare module 'vitest' {
  interface ProvidedContext {
    /** The web export of the dev entry point. */
    webRoot: string;
  }
}

export default async function setup(project: TestProject) {
  const { webRoot, remove } = await exportWeb();
  project.provide('webRoot', webRoot);
  return remove;
}
