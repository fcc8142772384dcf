import { rankByPowerScore } from '@rafters/contracts/powerScore';
import type { PowerMetrics } from '@rafters/contracts/rankings';
import type { TestServer } from '../../support/testServer';

export * from './common';

/** Returns a 12-team league's commissioner, and its team names in the order that `weights` give. */
export async function createRankedLeague(server: TestServer, weights: PowerMetrics) {
  const { commissioner, leaguePath } = await server.createLeague({ teamCount: 12 });
  await commissioner.put(`${leaguePath}/ranking-weights`, { pointsFor: 0, allPlay: 0, form: 100 });
  const { body } = await commissioner.get(`${leaguePath}/rankings`);
  const teams = body.teams.map(team => ({ ...team, zScores: team.power.zScores }));
  return {
    commissioner: commissioner.session,
    expectedNames: rankByPowerScore(teams, weights).map(team => team.name),
  };
}
