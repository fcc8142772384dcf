import { TIMEOUT_FAILURE } from './apiFailure';
import { getRoutePattern, recordFailedEvents } from './failedCalls';

test.each([
  ['/me/push-preferences', '/me/push-preferences'],
  ['/leagues/0b9f6c1e-5a54-4f0c-9d7e-3c2b1a098765/players/KC', '/leagues/:id/players/:id'],
  ['/seasons/2026?email=alex@rafters.test', '/seasons/:id'],
])('the pattern of %s is %s', (url, expectedPattern) => {
  expect(getRoutePattern(url)).toBe(expectedPattern);
});

test('records a failed socket event without its payload', async () => {
  const crashReports = { recordFailedCall: jest.fn() };
  const socket = recordFailedEvents({ emitEvent: () => Promise.reject(TIMEOUT_FAILURE) }, crashReports);

  await expect(socket.emitEvent({ name: 'chat:send' }, { body: 'Trade offer' })).rejects.toBe(
    TIMEOUT_FAILURE,
  );

  expect(crashReports.recordFailedCall.mock.calls).toEqual([
    [{ route: 'chat:send', status: 0, code: 'timeout' }],
  ]);
});
