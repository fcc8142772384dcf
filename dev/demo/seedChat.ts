import { subMinutes } from 'date-fns';
import { connectToChat } from '../../test/support/chatActions';
import { uploadImage } from '../../test/support/imageActions';
import type { DemoLeagues } from './demoLeagues';
import { drawPlayDiagram } from './playDiagram';

type DemoLeague = DemoLeagues['dynasty'];
type ScriptLine = [minutesAgo: number, memberIndex: number, body: string, attachment?: 'photo' | 'trade'];

const DYNASTY_SCRIPT: ScriptLine[] = [
  [3010, 0, 'Reminder: the trade deadline is in two weeks. Dues were due in August.'],
  [3008, 5, 'The check is in the mail'],
  [3007, 0, 'You said that last season.'],
  [3006, 5, "It's a very slow mail route"],
  [2950, 4, 'Who needs a running back? I have four and can only disappoint myself with two at a time.'],
  [2946, 6, "I'll give you a 2028 4th and a firm handshake"],
  [2945, 4, 'Blocked.'],
  [1580, 7, 'Ran the numbers. This is my path to the playoffs.', 'photo'],
  [1577, 2, 'Is the loop where six other teams forfeit?'],
  [1576, 7, 'Seven.'],
  [1570, 1, 'Still more of a plan than I have at tight end'],
  [1490, 8, 'Injury report is out and I would like to speak to a manager https://www.nfl.com/injuries'],
  [1488, 0, 'You are the manager.'],
  [1487, 8, 'Then I see the problem'],
  [26, 3, 'Benched a guy with three touchdowns. Nobody talk to me.'],
  [24, 1, 'Could be worse. Somebody agreed to this.', 'trade'],
  [23, 0, 'This is going in the vault 😂'],
  [21, 2, 'Hang it from the rafters.'],
  [20, 2, 'Also get your picks in, I need somebody to beat'],
  [6, 4, 'Bold words from someone who started a kicker on a bye'],
];

/** By a message's first word. The members after its sender react in turn. */
const REACTIONS = { Ran: ['🔥', '😂', '😂'], Benched: ['😂', '😂', '😂', '🗑️'], Bold: ['🔥', '🔥'] };

const REDRAFT_SCRIPT: ScriptLine[] = [
  [14_400, 0, 'Are we running it back next season?'],
  [14_390, 1, 'Only if the trophy comes back from Accounting.'],
];

async function createAttachment(
  { members, leaguePath }: DemoLeague,
  [, memberIndex, , attachment]: ScriptLine,
) {
  const sender = members[memberIndex];
  if (attachment === 'photo') return { imageUrl: await uploadImage(sender, leaguePath, drawPlayDiagram()) };
  if (!attachment) return {};
  const { items: trades } = (await sender.get(`${leaguePath}/trades`)).body;
  const lopsidedTrade = trades.find(
    ({ sides }) => sides.length === 2 && sides.some(side => side.grade === 'F'),
  );
  return { tradeId: (lopsidedTrade ?? trades[0]).id };
}

async function playScript({ context }: DemoLeagues['server'], demoLeague: DemoLeague, script: ScriptLine[]) {
  const { league, leaguePath, members } = demoLeague;
  const chats = await Promise.all(members.map(member => connectToChat(member, league.id)));

  for (const line of script) {
    const [minutesAgo, memberIndex, body] = line;
    const message = await chats[memberIndex].sendMessage(body, await createAttachment(demoLeague, line));
    if (message.error) throw new Error(`The demo message "${body}" was refused: ${message.error.message}`);
    await chats[memberIndex].reportRead(message.sequence);
    for (const [index, emoji] of (REACTIONS[body.split(' ')[0]] ?? []).entries()) {
      const reactor = members[(memberIndex + index + 1) % members.length];
      await reactor.put(`${leaguePath}/messages/${message.id}/reaction`, { emoji }).expect(204);
    }
    // The API has no way to backdate a message.
    const sentAt = subMinutes(context.clock.getNow(), minutesAgo);
    await context.pool.query('UPDATE messages SET sent_at = $2 WHERE id = $1', [message.id, sentAt]);
  }

  // The first two members are test logins, which keep a few unread messages.
  await Promise.all(chats.slice(2).map(chat => chat.reportRead(script.length)));
  chats.forEach(chat => chat.socket.close());
}

export async function seedChat({ server, dynasty, redraft }: DemoLeagues) {
  await playScript(server, redraft, REDRAFT_SCRIPT);
  await playScript(server, dynasty, DYNASTY_SCRIPT);
}
