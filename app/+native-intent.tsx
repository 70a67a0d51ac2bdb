export { resolveLinkPath as redirectSystemPath } from '../services/device/resolveLinkPath';
