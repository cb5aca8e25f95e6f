export { listenToWatch, readPairing, sendToWatch, waitingReports } from './transport';
