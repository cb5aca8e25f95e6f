export { canServe, serveOnWifi } from './serveOnWifi';
