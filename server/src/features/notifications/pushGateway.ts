import type { Context } from '../../context';

export type PushGateway = object;

export type PushGatewayFactory = (context: Pick<Context, 'pool' | 'clock' | 'realtime'>) => PushGateway;
