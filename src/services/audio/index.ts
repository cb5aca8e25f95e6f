export { LazyEngine } from './lazyEngine';
export { checkPlayable } from './sound/checkPlayable';
export { pickAudioFiles } from './tracks/pick';
export { deleteAllFiles, deleteFiles, fileUrl, listFiles, openPicked, writeFile } from './tracks/folder';

/** The tag parsers are large, so they load with the first import. */
export const loadTagReader = (): Promise<typeof import('./tracks/tags')> => import('./tracks/tags');
