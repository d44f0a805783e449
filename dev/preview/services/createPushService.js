import createSocketPushService from '../../../src/services/createSocketPushService';
import createScriptedPushService from './createScriptedPushService';

// Open the preview with `?push=scripted` to get the fake.
const isScripted = new URLSearchParams(window.location.search).get('push') === 'scripted';

export default isScripted ? createScriptedPushService : createSocketPushService;
