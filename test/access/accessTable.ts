import { randomUUID } from 'node:crypto';
import { STORES } from '@rafters/contracts/purchases';
import type { PopulatedLeague } from '../support/populatedLeague';

export type RequiredRole = 'anonymous' | 'user' | 'guest' | 'member' | 'commissioner';
export type Values = PopulatedLeague['values'];

/** A route or socket event, the lowest role that may call it, and a valid body, query or payload. */
export type AccessRule = [
  endpoint: string,
  requiredRole: RequiredRole,
  createInput?: (values: Values) => object,
];

const LEAGUE = '/leagues/:leagueId';

const createYearQuery = ({ year }: Values) => ({ year });
const createBoardQuery = () => ({ year: 2026, week: 11 });
const createTransactionQuery = ({ year, managerId }: Values) => ({ year, managerId, cursor: undefined });
const createMoment = ({ year }: Values) => ({ title: 'Title', body: 'Story', year, week: 1, imageUrl: null });
const createLink = ({ externalLeagueId }: Values) => ({
  platform: 'sleeper',
  externalLeagueId,
  seasonCount: 1,
  signInId: undefined,
});

function createManualSeason({ managerId, recordKey }: Values) {
  const holder = { managerId, name: 'Winner' };
  return {
    year: 2001,
    champion: holder,
    runnerUp: { managerId: null, name: 'Second' },
    records: [{ recordKey, holder: { ...holder }, value: 200 }],
  };
}

// prettier-ignore
export const ACCESS_RULES: AccessRule[] = [
  ['GET /health', 'anonymous'],
  ['GET /images/:imageId', 'anonymous', ({ imageUrl }) => Object.fromEntries(new URLSearchParams(imageUrl.split('?')[1]))],
  ['POST /auth/code', 'anonymous', () => ({ email: 'someone@rafters.test' })],
  ['POST /auth/verify', 'anonymous', () => ({ email: 'nobody@rafters.test', code: '123456' })],
  ['GET /auth/social/providers', 'anonymous'],
  ['POST /auth/social/authorizations', 'anonymous', () => ({ provider: 'google' })],
  ['GET /auth/social/google/callback', 'anonymous', () => ({ state: 'state', code: 'code' })],
  ['POST /auth/social/apple/callback', 'anonymous', () => ({ state: 'state', code: 'code' })],
  ['POST /auth/social/sessions', 'anonymous', () => ({ code: 'code', verifier: 'verifier' })],

  ['DELETE /auth/session', 'user'],
  ['GET /me', 'user'],
  ['PATCH /me', 'user', () => ({ displayName: 'Name' })],
  ['DELETE /me', 'user'],
  ['PUT /me/avatar', 'user'],
  ['DELETE /me/avatar', 'user'],
  ['GET /me/blocks', 'user'],
  ['DELETE /me/blocks/:userId', 'user'],
  ['GET /me/purchases', 'user'],
  ['POST /me/purchases', 'user', () => ({ store: STORES[0], token: '1' })],
  ['GET /me/push-pref', 'user'],
  ['PATCH /me/push-pref', 'user', () => ({ chat: false })],
  ['POST /me/push-tokens', 'user', () => ({ token: 'token' })],
  ['GET /notifications', 'user'],
  ['POST /notifications/reads', 'user', () => ({ notificationId: undefined })],
  ['GET /leagues', 'user'],
  ['POST /leagues', 'user', values => ({ ...createLink(values), externalLeagueId: '1234567890123456' })],
  ['POST /league-searches', 'user', values => ({ platform: 'sleeper', query: values.externalLeagueId })],
  ['POST /platform-sign-ins', 'user', () => ({ platform: 'mfl', fields: { username: 'name', password: 'wrong' } })],
  ['POST /memberships', 'user', ({ inviteCode }) => ({ inviteCode })],

  [`GET ${LEAGUE}/teams`, 'guest'],
  [`POST ${LEAGUE}/claims`, 'guest', ({ teamId }) => ({ teamId })],
  [`DELETE ${LEAGUE}/membership`, 'guest'],

  [`GET ${LEAGUE}/`, 'member'],
  [`GET ${LEAGUE}/imports`, 'member'],
  [`POST ${LEAGUE}/syncs`, 'member'],
  [`POST ${LEAGUE}/exports`, 'member'],
  [`GET ${LEAGUE}/standings`, 'member', createYearQuery],
  [`GET ${LEAGUE}/rankings`, 'member', createYearQuery],
  [`GET ${LEAGUE}/matchups`, 'member', ({ year }) => ({ year, week: 1 })],
  [`GET ${LEAGUE}/matchups/:matchupId`, 'member'],
  [`GET ${LEAGUE}/players`, 'member', () => ({ year: undefined })],
  [`GET ${LEAGUE}/players/:playerId`, 'member'],
  [`GET ${LEAGUE}/trades`, 'member', createTransactionQuery],
  [`GET ${LEAGUE}/trades/:tradeId`, 'member'],
  [`GET ${LEAGUE}/moves`, 'member', createTransactionQuery],
  [`GET ${LEAGUE}/rosters`, 'member'],
  [`GET ${LEAGUE}/managers/:managerId`, 'member'],
  [`GET ${LEAGUE}/posts`, 'member', () => ({ cursor: undefined })],
  [`POST ${LEAGUE}/posts`, 'member', () => ({ clientId: 'new', body: 'Text', imageUrl: null, poll: { options: ['A', 'B'], durationHours: 1 } })],
  [`DELETE ${LEAGUE}/posts/:postId`, 'member'],
  [`PUT ${LEAGUE}/posts/:postId/vote`, 'member', () => ({ optionIndex: 1 })],
  [`GET ${LEAGUE}/threads/:threadId`, 'member'],
  [`POST ${LEAGUE}/threads/:threadId/comments`, 'member', () => ({ clientId: 'new', body: 'Text' })],
  [`DELETE ${LEAGUE}/comments/:commentId`, 'member'],
  [`PUT ${LEAGUE}/reactions/:targetId`, 'member', () => ({ emoji: '👍' })],
  [`POST ${LEAGUE}/reports`, 'member', ({ messageId }) => ({ contentType: 'message', contentId: messageId, reason: 'spam' })],
  [`PUT ${LEAGUE}/blocks/:userId`, 'member'],
  [`POST ${LEAGUE}/images`, 'member'],
  [`GET ${LEAGUE}/messages`, 'member', () => ({ cursor: undefined })],
  [`DELETE ${LEAGUE}/messages/:messageId`, 'member'],
  [`PUT ${LEAGUE}/messages/:messageId/reaction`, 'member', () => ({ emoji: '🔥' })],
  [`GET ${LEAGUE}/chat-status`, 'member'],
  ['SOCKET chat:send', 'member', ({ leagueId, tradeId }) => ({ leagueId, tradeId, clientId: 'new', body: 'Text', imageUrl: null })],
  ['SOCKET chat:typing', 'member', ({ leagueId }) => ({ leagueId })],
  ['SOCKET chat:read', 'member', ({ leagueId }) => ({ leagueId, sequence: 1 })],
  [`GET ${LEAGUE}/pickem/weekly`, 'member', createBoardQuery],
  [`GET ${LEAGUE}/pickem/survivor`, 'member', createBoardQuery],
  [`GET ${LEAGUE}/pickem/predictions`, 'member', () => ({ year: 2027 })],
  [`GET ${LEAGUE}/pickem/leaderboard`, 'member', createBoardQuery],
  [`GET ${LEAGUE}/contests`, 'member'],
  [`GET ${LEAGUE}/contests/:contestId`, 'member'],
  [`PUT ${LEAGUE}/contests/:contestId/picks`, 'member', ({ questionId }) => ({ questionId, choice: 'No' })],
  [`GET ${LEAGUE}/vault`, 'member'],
  [`GET ${LEAGUE}/vault/records/:recordKey`, 'member'],
  [`GET ${LEAGUE}/vault/seasons/:year`, 'member'],
  [`GET ${LEAGUE}/vault/seasons/:year/draft`, 'member'],
  [`GET ${LEAGUE}/vault/moments`, 'member'],
  [`GET ${LEAGUE}/vault/trades`, 'member'],
  [`GET ${LEAGUE}/vault/rivalries`, 'member', ({ managerId }) => ({ managerId })],
  [`GET ${LEAGUE}/vault/rivalries/:managerId/:opponentId`, 'member'],

  [`DELETE ${LEAGUE}/`, 'commissioner', () => ({ leagueName: 'Sunday Syndicate' })],
  [`DELETE ${LEAGUE}/members/:userId`, 'commissioner'],
  [`DELETE ${LEAGUE}/members/:userId/claim`, 'commissioner'],
  [`POST ${LEAGUE}/invite-code`, 'commissioner'],
  [`PUT ${LEAGUE}/commissioner`, 'commissioner', ({ userId }) => ({ userId })],
  // Any member may call this one while the credentials have expired.
  [`PUT ${LEAGUE}/credentials`, 'commissioner', () => ({ signInId: randomUUID(), connectionId: undefined })],
  [`POST ${LEAGUE}/earlier-seasons`, 'commissioner', createLink],
  [`DELETE ${LEAGUE}/earlier-seasons`, 'commissioner'],
  [`GET ${LEAGUE}/manager-history`, 'commissioner'],
  [`POST ${LEAGUE}/manager-merges`, 'commissioner', values => ({ merges: [{ sourceManagerId: values.managerId, targetManagerId: values.opponentId }] })],
  [`DELETE ${LEAGUE}/manager-merges/:managerId`, 'commissioner'],
  [`PUT ${LEAGUE}/teams/:teamId/manager`, 'commissioner', ({ managerId }) => ({ managerId })],
  [`PUT ${LEAGUE}/ranking-weights`, 'commissioner', () => ({ pointsFor: 50, allPlay: 30, form: 20 })],
  [`GET ${LEAGUE}/reports`, 'commissioner'],
  [`DELETE ${LEAGUE}/reports/:contentId`, 'commissioner'],
  [`POST ${LEAGUE}/contests`, 'commissioner', () => ({ type: 'weekly', year: 2027, matchupSource: 'nfl' })],
  [`PUT ${LEAGUE}/contests/:contestId`, 'commissioner', () => ({ type: 'season', automaticKinds: ['champion'], customQuestions: [{ prompt: 'Who?', options: ['A', 'B'] }] })],
  [`DELETE ${LEAGUE}/contests/:contestId`, 'commissioner'],
  [`PUT ${LEAGUE}/contests/:contestId/questions/:questionId/answers`, 'commissioner', () => ({ answers: ['Yes'] })],
  [`PUT ${LEAGUE}/vault/seasons/:year/champion`, 'commissioner', ({ teamId }) => ({ championTeamId: teamId, runnerUpTeamId: null })],
  [`DELETE ${LEAGUE}/vault/seasons/:year/champion`, 'commissioner'],
  [`POST ${LEAGUE}/vault/manual-seasons`, 'commissioner', createManualSeason],
  [`PUT ${LEAGUE}/vault/manual-seasons/:year`, 'commissioner', createManualSeason],
  [`DELETE ${LEAGUE}/vault/manual-seasons/:year`, 'commissioner'],
  [`POST ${LEAGUE}/vault/moments`, 'commissioner', createMoment],
  [`PUT ${LEAGUE}/vault/moments/:momentId`, 'commissioner', createMoment],
  [`DELETE ${LEAGUE}/vault/moments/:momentId`, 'commissioner'],
  [`PUT ${LEAGUE}/vault/trades/:tradeId`, 'commissioner', () => ({ title: 'Title' })],
  [`DELETE ${LEAGUE}/vault/trades/:tradeId`, 'commissioner'],
];
