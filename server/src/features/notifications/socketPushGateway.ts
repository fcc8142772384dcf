import type { PushGatewayFactory } from './pushGateway';

export const createSocketPushGateway: PushGatewayFactory = () => ({});
