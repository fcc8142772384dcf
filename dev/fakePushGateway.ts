export { createSocketPushGateway as createFakePushGateway } from '../server/src/features/notifications/socketPushGateway';
