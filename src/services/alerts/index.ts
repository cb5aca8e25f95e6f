export { alertAccess, requestAlertAccess, showWhileOpen } from './access';
export { clearRestAlerts, onRestButton, showRestAlerts } from './restAlerts';
export { showSetAlerts } from './setAlerts';
