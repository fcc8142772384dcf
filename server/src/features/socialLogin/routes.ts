import { authorizationRequestSchema, codeExchangeSchema } from '@rafters/contracts/socialLogin';
import express from 'express';
import type { Context } from '../../context';
import type { Routers } from '../../feature';
import { parseInput } from '../../http/input';
import { createSession } from '../auth/sessions';
import { beginAuthorization, finishAuthorization } from './authorization';
import { getProvider, listProviders } from './providers';
import { consumeReturnCode } from './returnCodes';

export function registerRoutes({ anonymous }: Routers, context: Context): void {
  const { configuration } = context;

  anonymous.get('/auth/social/providers', (_request, response) => {
    response.json({ items: listProviders(configuration).map(provider => provider.name) });
  });

  anonymous.post('/auth/social/authorizations', async (request, response) => {
    const { provider } = parseInput(authorizationRequestSchema, request.body);
    response.json(await beginAuthorization(context, getProvider(configuration, provider)));
  });

  anonymous.get('/auth/social/google/callback', async (request, response) => {
    const { searchParams } = new URL(request.url, configuration.PUBLIC_URL);
    response.redirect(
      303,
      await finishAuthorization(context, getProvider(configuration, 'google'), searchParams),
    );
  });

  const readForm = express.text({ type: 'application/x-www-form-urlencoded' });
  anonymous.post('/auth/social/apple/callback', readForm, async (request, response) => {
    const form = new URLSearchParams(typeof request.body === 'string' ? request.body : '');
    response.redirect(303, await finishAuthorization(context, getProvider(configuration, 'apple'), form));
  });

  anonymous.post('/auth/social/sessions', async (request, response) => {
    const user = await consumeReturnCode(context, parseInput(codeExchangeSchema, request.body));
    response.json(await createSession(context, user));
  });
}
