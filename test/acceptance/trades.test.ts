import { waitFor, within } from '@testing-library/react-native';
import type { RenderedApp } from '../phone/renderApp';
import type * as scenarios from './scenarios/trades';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('trades');
/** Fourth & Long gave a player now worth 3,000 for one now worth 4,000. */
const ONE_FOR_ONE_DATE = /Week 7$/;
let trades: Awaited<ReturnType<typeof scenarios.createTrades>>;

beforeAll(async () => {
  trades = await runScenario('createTrades');
});

async function openTradesTab() {
  const app = await launchApp(trades.session);
  await app.openLeagueTab('Trades');
  await app.findByText(ONE_FOR_ONE_DATE);
  return app;
}

async function findScorecardSide(app: RenderedApp, teamName: string) {
  return within(await app.findByTestId(`scorecard-${teamName}`));
}

function listLedgerNets(app: RenderedApp) {
  return app.getAllByTestId('ledger-net').map(element => element.props.children);
}

test('check 5: a side that gave 3,000 and received 4,000 is graded A', async () => {
  const app = await openTradesTab();

  await app.pressControl(ONE_FOR_ONE_DATE);

  expect((await findScorecardSide(app, 'Fourth & Long')).getByLabelText('Grade A')).toBeOnTheScreen();
});

test('a listed trade opens offline', async () => {
  const app = await openTradesTab();
  await app.setConnected(false);

  await app.pressControl(ONE_FOR_ONE_DATE);

  expect(await app.findByText('Even on the day. Fourth & Long now lead by 25%.')).toBeOnTheScreen();
});

test('a trade is shared as an image with a caption', async () => {
  const app = await openTradesTab();
  await app.pressControl(ONE_FOR_ONE_DATE);

  await app.pressControl('Share trade');
  await app.pressControl('Share image');

  expect(app.device.sharedTexts).toEqual([
    `Fourth & Long get ${trades.receivedName} (A). Waiver Wolves get ${trades.givenName} (F).`,
  ]);
});

test("the manager filter hides other managers' trades", async () => {
  const app = await openTradesTab();

  await app.pressControl('Manager:');
  await app.pressControl('Bench Mob', 'radio');

  await app.findByText(/Week 6$/);
  expect(app.queryByText(ONE_FOR_ONE_DATE)).toBeNull();
});

test('waiver claims are one tap away', async () => {
  const app = await openTradesTab();

  await app.pressControl('Waivers', 'tab');

  expect((await app.findAllByText(/^Waiver claim/))[0]).toBeOnTheScreen();
});

test('tapping a manager opens the ledger, sorted by net value', async () => {
  const app = await openTradesTab();

  await app.pressControl('Fourth & Long');

  await waitFor(() => expect(listLedgerNets(app)).toEqual(['+1,000', '−210', '−1,800']));
});

test("the ledger's totals follow its basis", async () => {
  const app = await openTradesTab();
  await app.pressControl('Fourth & Long');
  await app.findByLabelText('Net value: −1,010');

  await app.pressControl('At the time', 'tab');

  expect(app.getByLabelText('Net value: +960')).toBeOnTheScreen();
});

test('the calculator grades an offer from two rosters', async () => {
  const app = await openTradesTab();
  await app.pressControl('Calculator');
  await app.pressControl('Change team: Bench Mob');
  await app.pressControl('Waiver Wolves', 'radio');

  await app.pressControl('Add from Fourth & Long');
  await app.pressControl(trades.receivedName, 'checkbox');
  await app.pressControl('Add from Waiver Wolves');
  await app.pressControl(trades.givenName, 'checkbox');

  expect((await findScorecardSide(app, 'Waiver Wolves')).getByLabelText('Grade A')).toBeOnTheScreen();
  expect((await findScorecardSide(app, 'Fourth & Long')).getByLabelText('Grade F')).toBeOnTheScreen();
});
