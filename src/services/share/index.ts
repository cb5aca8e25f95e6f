export { sendImage, sendText } from './sheet';
