import { MANUAL_RECORD_KEYS } from '@rafters/contracts/vaultEdits';
import { findImageId } from '../../server/src/features/images/imageUrls';
import type { LeagueOptions } from '../fakes/generator/generateLeague';
import { CURRENT_WEEK } from '../fakes/generator/nflCalendar';
import { connectToChat } from './chatActions';
import { uploadImage } from './imageActions';
import { listWeekGames, refreshGames } from './nflGames';
import { startContest } from './pickemActions';
import type { TestLeague, TestServer } from './testServer';
import { waitForValuation } from './jobs';

/** Every text that the member writes contains it. */
export const MEMBER_TEXT = 'Written by the member';

export type PopulatedLeague = Awaited<ReturnType<typeof createPopulatedLeague>>;

async function addConversations({ league, leaguePath, commissioner, member }: TestLeague) {
  const content = { clientId: 'first', body: MEMBER_TEXT };
  const { body: post } = await member
    .post(`${leaguePath}/posts`, {
      ...content,
      poll: { options: ['Yes', 'No'] },
      imageUrl: await uploadImage(member, leaguePath),
    })
    .expect(201);
  const { body: comment } = await member
    .post(`${leaguePath}/threads/${post.id}/comments`, content)
    .expect(201);
  await member.put(`${leaguePath}/posts/${post.id}/vote`, { optionIndex: 0 });
  await member.put(`${leaguePath}/reactions/${post.id}`, { emoji: '🔥' });
  await commissioner.post(`${leaguePath}/reports`, {
    contentType: 'post',
    contentId: post.id,
    reason: 'spam',
  });

  const chat = await connectToChat(member, league.id);
  const message = await chat.sendMessage(MEMBER_TEXT, { imageUrl: await uploadImage(member, leaguePath) });
  chat.socket.close();
  return {
    postId: post.id,
    threadId: post.id,
    targetId: post.id,
    contentId: post.id,
    commentId: comment.id,
    messageId: message.id,
    imageUrl: message.image.url,
    imageId: findImageId(message.image.url),
  };
}

async function addContests(server: TestServer, league: TestLeague) {
  await refreshGames(server.context);
  const [game] = listWeekGames(server, CURRENT_WEEK);
  const weekly = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  await weekly.submitPick(league.member, { gameId: game.id, choice: game.homeTeam }).expect(204);
  const survivor = await startContest(league, { type: 'survivor' });
  await survivor.submitPick(league.member, { week: CURRENT_WEEK, choice: game.homeTeam }).expect(204);

  const predictions = await startContest(league, {
    type: 'season',
    customQuestions: [{ prompt: 'A tie?', options: ['Yes', 'No'] }],
  });
  const { questions } = (await league.member.get(predictions.path)).body;
  const { questionId } = questions.find(question => question.kind === 'custom');
  await predictions.submitPick(league.member, { questionId, choice: 'Yes' }).expect(204);
  return { contestId: predictions.id, questionId };
}

/** Creates a league with one of everything. `values` has a valid value for each path parameter of the API. */
export async function createPopulatedLeague(server: TestServer, options?: Partial<LeagueOptions>) {
  const league = await server.createLeague(options);
  const { leaguePath, commissioner, member, commissionerTeam, memberTeam, source } = league;
  await waitForValuation(server.context.pool);
  const getBody = async (path: string) => (await member.get(leaguePath + path).expect(200)).body;
  const { year } = source.seasons[0];
  const { body: moment } = await commissioner
    .post(`${leaguePath}/vault/moments`, { title: 'The kick', body: 'Wide right.', year })
    .expect(201);
  const matchupId = (await getBody('/matchups?week=1')).matchups[0].id;

  const values = {
    ...(await addConversations(league)),
    ...(await addContests(server, league)),
    leagueId: league.league.id,
    inviteCode: league.league.inviteCode,
    externalLeagueId: league.externalLeagueId,
    userId: member.id,
    teamId: memberTeam.id,
    managerId: memberTeam.managerId,
    opponentId: commissionerTeam.managerId,
    matchupId,
    playerId: (await getBody(`/matchups/${matchupId}`)).lineupEntries[0].player.playerId,
    tradeId: (await getBody('/trades')).items[0].id,
    momentId: moment.id,
    recordKey: MANUAL_RECORD_KEYS[0],
    year,
  };
  return { ...league, values };
}
