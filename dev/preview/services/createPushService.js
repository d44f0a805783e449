export { default } from '../../../src/services/createSocketPushService';
