export { callHandlers } from './handlers';
export { createPbxWebhook } from './pbx-webhook';
