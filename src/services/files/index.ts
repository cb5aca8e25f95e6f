export { clearCachedCopies } from './clearCachedCopies';
export { deviceName } from './deviceName';
export { pickBackupFile } from './pickBackupFile';
export { saveTextFile } from './saveTextFile';
