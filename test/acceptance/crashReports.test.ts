import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { waitFor } from '@testing-library/react-native';
import { startCrashReports } from '../../mobile/src/services/native/crashReports';
import { createTestDevice } from '../phone/testDevice';
import type * as scenarios from './scenarios/common';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('common');

const MESSAGE_TEXT = 'Your kicker is on a bye';

/** The bodies that the real Sentry SDK sends to its DSN. */
const envelopes: string[] = [];
const sentryServer = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end('{}');
});
let privateValues: Record<string, string>;

/** Uses the app until a call fails, then reports errors that quote private values in each possible form. */
beforeAll(async () => {
  await once(sentryServer.listen(0, '127.0.0.1'), 'listening');
  const crashReports = startCrashReports(`http://key@127.0.0.1:${sentryServer.address().port}/1`);
  const { league, member } = await runScenario('createLeague');
  const device = createTestDevice(member);
  device.services.crashReports = crashReports;
  privateValues = {
    'league id': league.id,
    'league name': league.name,
    'message text': MESSAGE_TEXT,
    'e-mail address': member.user.email,
    token: member.token,
  };

  const app = await launchApp(member, device);
  await app.pressControl(league.name);
  await app.findByText(`${league.name} is on Rafters`);
  await runScenario('queryDatabase', 'DELETE FROM memberships WHERE user_id = $1', [member.user.id]);
  await app.pressControl('Rankings', 'tab');
  await app.findAllByText("This didn't load");
  await app.unmount();

  const quotation = JSON.stringify(privateValues);
  const errors = [new TypeError(quotation, { cause: new Error(quotation) }), quotation, privateValues];
  errors.forEach(crashReports.reportError);
  await waitFor(() => expect(envelopes).toHaveLength(errors.length));
});

afterAll(() => sentryServer.close().closeAllConnections());

/** An envelope has two header lines before its event. */
function getTypeErrorEvent() {
  const [, , eventJson] = envelopes.find(envelope => envelope.includes('TypeError')).split('\n');
  return JSON.parse(eventJson);
}

test.each(['league id', 'league name', 'message text', 'e-mail address', 'token'])(
  'no event contains the %s',
  name => {
    expect(envelopes.join('\n')).not.toContain(privateValues[name]);
  },
);

test('an event names the visited screens', () => {
  const breadcrumbs = getTypeErrorEvent().breadcrumbs.filter(
    ({ category }) => category === 'rafters.navigation',
  );

  expect(breadcrumbs.map(({ message }) => message)).toEqual(['MyLeagues', 'LeagueHome']);
});

test("an event names a failed call's route pattern", () => {
  expect(getTypeErrorEvent().breadcrumbs).toContainEqual(
    expect.objectContaining({
      message: 'GET /leagues/:id/rankings',
      data: { status: 404, code: 'not_found' },
    }),
  );
});

test('an event keeps the stack trace', () => {
  expect(getTypeErrorEvent().exception.values.at(-1).stacktrace.frames).not.toEqual([]);
});
