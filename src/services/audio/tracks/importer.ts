export { checkPlayable } from './checkPlayable';
export { openPicked, openStored, releasePicked, writeFile } from './fileAccess';
export { describe } from './reading/describe';
export { identify } from './reading/identify';
export { readPlaylist } from './reading/playlist';
