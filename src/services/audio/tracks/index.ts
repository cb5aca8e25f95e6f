export { deleteAllFiles, deleteFiles, fileUrl, listFiles } from './folder';
export { pickAudioFiles } from './pickFiles';
export { pickAudioFolder } from './pickFolder';

export type Importer = typeof import('./importer');

/** The tag parsers are large, so they load with the first import. */
export const loadImporter = (): Promise<Importer> => import('./importer');
