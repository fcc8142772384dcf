export { buildServer as setup } from '../support/serverProcess';
