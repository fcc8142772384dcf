import type { Session } from '@rafters/contracts/auth';
import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as messageRowModule from '../../mobile/src/screens/Chat/MessageRow';
import type { RenderedApp } from '../phone/renderApp';
import { TEST_IMAGE } from '../phone/testImagePicker';
import type * as scenarios from './scenarios/chat';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp, restartApp } = setUpBackend<typeof scenarios>('chat');

afterEach(() => jest.restoreAllMocks());

async function openChat(session: Session) {
  const app = await launchApp(session);
  await app.openLeagueTab('Chat');
  return app;
}

/** Opens the empty chat of a new league as its member. The other participant is the commissioner. */
async function openNewChat() {
  const { league, member, commissioner } = await runScenario('resetLeague');
  const app = await openChat(member);
  await app.findByText('Nobody has said a word');
  return {
    app,
    league,
    commissioner,
    receiveMessage: (body: string) => runScenario('sendMessage', commissioner, league.id, body),
    listStoredMessages: () => runScenario('listMessages', member, league.id),
  };
}

async function sendMessage(app: RenderedApp, text: string) {
  await app.enterText('Message the league', text);
  await app.pressControl('Send');
}

async function attachPhoto(app: RenderedApp) {
  await app.pressControl('Attach a photo');
  await app.findByLabelText('Attached photo');
}

async function waitForEmptyQueue({ device }: RenderedApp) {
  const listQueueValues = () =>
    [...device.storedValues].filter(([key]) => key.startsWith('queue:')).map(([, value]) => value);
  await waitFor(() => expect(listQueueValues()).toEqual(['[]']));
}

test('check 10: a message sent offline is delivered once after reconnecting', async () => {
  const { app, listStoredMessages } = await openNewChat();
  await app.setConnected(false);
  await sendMessage(app, 'From the tunnel');
  expect(await app.findByText('Not sent yet')).toBeOnTheScreen();

  await app.setConnected(true);

  await waitForEmptyQueue(app);
  expect(app.getAllByText('From the tunnel')).toHaveLength(1);
  expect(await listStoredMessages()).toMatchObject([{ body: 'From the tunnel' }]);
});

test.each([
  ['its acknowledgement is lost', 'loseNextAcknowledgement'],
  ['the server restarts during the send', 'restartDuringNextSend'],
] as const)('check 10: a message is delivered once when %s', async (_description, faultName) => {
  const { app, listStoredMessages } = await openNewChat();
  await app.setConnected(false);
  await sendMessage(app, 'Exactly once');
  await runScenario(faultName);

  await app.setConnected(true);

  await runScenario('waitForFault');
  await waitForEmptyQueue(app);
  expect(app.getAllByText('Exactly once')).toHaveLength(1);
  expect(await listStoredMessages()).toMatchObject([{ body: 'Exactly once' }]);
});

test('check 10: a message with a photo survives a restart of the app while offline', async () => {
  const { app: firstLaunch, listStoredMessages } = await openNewChat();
  await firstLaunch.setConnected(false);
  await attachPhoto(firstLaunch);
  await sendMessage(firstLaunch, 'Still here');

  const app = await restartApp(firstLaunch);
  await app.openLeagueTab('Chat');
  expect(await app.findByText('Still here')).toBeOnTheScreen();
  await app.setConnected(true);

  await waitForEmptyQueue(app);
  expect(await listStoredMessages()).toMatchObject([
    { body: 'Still here', image: { width: TEST_IMAGE.width } },
  ]);
});

test('a disconnected phone ends with the messages of a fresh fetch, removals included', async () => {
  const { app, league, commissioner, receiveMessage, listStoredMessages } = await openNewChat();
  const { id: removedId } = await receiveMessage('Regrettable');
  await app.findByText('Regrettable');
  await app.setConnected(false);
  await sendMessage(app, 'Written offline');
  await receiveMessage('Missed');
  await runScenario('removeMessage', commissioner, league.id, removedId);

  await app.setConnected(true);

  await app.findByText('Removed');
  await waitForEmptyQueue(app);
  const expectedTexts = (await listStoredMessages()).map(message => message.body || 'Removed');
  expect(expectedTexts).toEqual(['Removed', 'Missed', 'Written offline']);
  expect(listMessageTexts(app)).toEqual(expectedTexts);
});

/** In screen order: FlashList positions its cells absolutely, and reuses them in any order. */
function listMessageTexts(app: RenderedApp) {
  return app
    .getAllByTestId('message-row')
    .sort((first, second) => first.parent!.props.style.top - second.parent!.props.style.top)
    .map(row => within(row).getAllByText(/./).at(-1)!.children.join(''));
}

test('a refused message shows its reason, lets later ones through, and can be edited', async () => {
  const { app, listStoredMessages } = await openNewChat();
  app.device.imagePicker.pickImage.mockResolvedValueOnce({
    ...TEST_IMAGE,
    url: 'data:image/png;base64,AAAA',
  });
  await attachPhoto(app);

  await sendMessage(app, 'With a corrupt photo');
  await sendMessage(app, 'Later');

  expect(await app.findByRole('alert')).toHaveTextContent(/couldn't read that image/);
  await app.findByText('Sent');
  await app.pressControl('Edit');
  expect(app.getByLabelText('Message the league')).toHaveDisplayValue('With a corrupt photo');
  expect(await listStoredMessages()).toMatchObject([{ body: 'Later' }]);
});

test('two phones see each other type, send and read', async () => {
  const { app: readerApp, commissioner } = await openNewChat();
  const senderApp = await openChat(commissioner);
  await senderApp.findByText('Nobody has said a word');

  await senderApp.enterText('Message the league', 'Anyone there?');
  expect(await readerApp.findByText('Fourth & Long is typing')).toBeTruthy();
  await senderApp.pressControl('Send');

  expect(await readerApp.findByText('Anyone there?')).toBeTruthy();
  expect(await senderApp.findByText('Read by 1')).toBeOnTheScreen();
});

test('a reaction from the long-press menu shows on the other phone', async () => {
  const { app: authorApp, commissioner } = await openNewChat();
  await sendMessage(authorApp, 'I am starting three kickers');
  const app = await openChat(commissioner);

  await fireEvent(await app.findByText('I am starting three kickers'), 'longPress');
  await app.pressControl('React with Laugh');

  expect(await authorApp.findByRole('button', { name: 'Laugh, 1' })).not.toBeSelected();
  expect(await app.findByRole('button', { name: 'Laugh, 1' })).toBeSelected();
});

test('a reaction that cannot be sent is taken back with a reason', async () => {
  const { app, receiveMessage } = await openNewChat();
  await receiveMessage('Hot take');
  await app.findByText('Hot take');
  await app.setConnected(false);

  await fireEvent(app.getByText('Hot take'), 'longPress');
  await app.pressControl('React with Fire');

  expect(await app.findByText(/We couldn't reach Rafters/)).toBeOnTheScreen();
  expect(app.queryByLabelText('Fire, 1', { includeHiddenElements: true })).toBeNull();
});

test('blocking a member hides their messages', async () => {
  const { app, receiveMessage } = await openNewChat();
  await receiveMessage('Unwelcome');
  await app.findByText('Unwelcome');

  await fireEvent(app.getByText('Unwelcome'), 'longPress');
  await app.pressControl('Block Fourth & Long');
  await app.pressControl(/^Block$/);

  expect(await app.findByText('Nobody has said a word')).toBeOnTheScreen();
});

test('the tab counts unread messages until the chat is opened', async () => {
  const { app, receiveMessage } = await openNewChat();
  await app.pressControl('Rankings', 'tab');
  const chatTab = within(app.getByRole('tab', { name: 'Chat' }));
  await receiveMessage('First');
  await receiveMessage('Second');
  await chatTab.findByLabelText('2 unread');

  await app.pressControl('Chat', 'tab');

  expect(await app.findByText('New messages')).toBeOnTheScreen();
  await waitFor(() => expect(chatTab.queryByLabelText(/unread/)).toBeNull());
});

test('a draft is still there after a visit to another tab', async () => {
  const { app } = await openNewChat();
  await app.enterText('Message the league', 'Let me check the standings');

  await app.pressControl('Rankings', 'tab');
  await app.pressControl('Chat', 'tab');

  expect(await app.findByLabelText('Message the league')).toHaveDisplayValue('Let me check the standings');
});

test('deleting an own message shows "Removed"', async () => {
  const { app } = await openNewChat();
  await sendMessage(app, 'Wrong chat');
  await app.findByText('Sent');

  await fireEvent(app.getByText('Wrong chat'), 'longPress');
  await app.pressControl('Delete message');
  await app.pressControl(/^Delete$/);

  await waitFor(() => expect(listMessageTexts(app)).toEqual(['Removed']));
});

test('scrolling to the top loads the earlier messages', async () => {
  const { league, member, commissioner } = await runScenario('resetLeague');
  await runScenario('fillChat', commissioner, league.id, 35);
  const app = await openChat(member);
  await app.findByText('Message 35');

  await waitFor(async () => {
    await fireEvent.scroll(app.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { height: 3000 },
        layoutMeasurement: { height: 900 },
      },
    });
    expect(app.getByText('Message 1')).toBeOnTheScreen();
  });
});

test('a link opens in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { app, receiveMessage } = await openNewChat();

  await receiveMessage('Read example.com/injuries.');
  await app.pressControl('example.com/injuries', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/injuries');
});

test('photo access is requested only on attach, and a denial says what to do', async () => {
  const { app } = await openNewChat();
  const { pickImage } = app.device.imagePicker;
  expect(pickImage).not.toHaveBeenCalled();
  pickImage.mockResolvedValueOnce('denied');

  await app.pressControl('Attach a photo');

  expect(await app.findByText(/Allow photo access/)).toBeOnTheScreen();
});

test('a sent photo opens full screen', async () => {
  const { app } = await openNewChat();
  await attachPhoto(app);
  await app.pressControl('Send');
  await app.findByText('Sent');

  await app.pressControl('View photo');

  expect((await app.findByLabelText('Full-screen photo')).props.source.uri).toMatch(
    /^http:.*\/images\/.*signature=/,
  );
});

test('a trade shared from Trade Detail appears in the chat as a card', async () => {
  const { app, league, commissioner } = await openNewChat();
  const { sides } = await runScenario('getNewestTrade', commissioner, league.id);
  await app.pressControl('Trades', 'tab');
  await app.pressControl(`${sides[0].name} get`);

  await app.pressControl('Share to chat');
  await app.pressControl('Send to chat');
  await app.pressControl('Back');
  await app.pressControl('Chat', 'tab');

  expect(within(await app.findByTestId('message-row')).getByText(`${sides[0].name} get`)).toBeOnTheScreen();
});

describe('rendering', () => {
  /** Returns a chat with two messages, and the bodies of the rows that have rendered since. */
  async function openObservedChat() {
    const renderRow = jest.spyOn(messageRowModule, 'MessageRow');
    const chat = await openNewChat();
    await sendMessage(chat.app, 'First');
    await waitForEmptyQueue(chat.app);
    await chat.receiveMessage('Second');
    await chat.app.findByText('Second');
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();
    return { ...chat, listRenderedBodies: () => renderRow.mock.calls.map(([props]) => props.message.body) };
  }

  test('a keystroke renders no row', async () => {
    const { app, listRenderedBodies } = await openObservedChat();

    await app.enterText('Message the league', 'T');

    expect(listRenderedBodies()).toEqual([]);
  });

  test('a new message renders only its own row', async () => {
    const { app, receiveMessage, listRenderedBodies } = await openObservedChat();

    await receiveMessage('Received');
    await app.findByText('Received');
    await sendMessage(app, 'Own');
    await waitForEmptyQueue(app);

    expect(listRenderedBodies()).toEqual(['Received', 'Own']);
  });
});
