import type { PickAsset, RosterAsset, ValuedRoster } from '@rafters/contracts/trades';
import { orderBy } from 'es-toolkit';
import { listFuturePicks, type FuturePick } from './futurePicks';
import type { DraftSize, RosterPlayer } from './sourceQueries';
import { getPickValueInSeason, type TradeHistory } from './tradeHistory';

function listTradedPicks({ teams, transfers }: TradeHistory): FuturePick[] {
  const franchiseKeys = new Map<string | null, string>(
    teams.map(({ team, franchiseKey }) => [team.teamId, franchiseKey]),
  );
  return transfers.flatMap(({ asset, pickOriginalTeamId, toTeamId }) => {
    const originalFranchiseKey = franchiseKeys.get(pickOriginalTeamId);
    const ownerFranchiseKey = franchiseKeys.get(toTeamId);
    if (asset.kind !== 'pick' || !originalFranchiseKey || !ownerFranchiseKey) return [];
    return { year: asset.year, round: asset.round, originalFranchiseKey, ownerFranchiseKey };
  });
}

/** Returns the players and future picks of each team in the newest season, at today's values. */
export function valueRosters(
  history: TradeHistory,
  rosterPlayers: RosterPlayer[],
  lastDraft: DraftSize | null,
): ValuedRoster[] {
  const { newestSeason, currentValues } = history;
  const teams = history.teams.filter(({ seasonId }) => seasonId === newestSeason.id);
  const teamNames = new Map(teams.map(({ franchiseKey, team }) => [franchiseKey, team.name]));
  const futurePicks = listFuturePicks(
    newestSeason,
    lastDraft,
    [...teamNames.keys()],
    listTradedPicks(history),
  );

  function valuePlayer({ player }: RosterPlayer): RosterAsset {
    return { id: player.playerId, kind: 'player', player, valueNow: currentValues.get(player.playerId) ?? 0 };
  }

  function valuePick({ year, round, originalFranchiseKey }: FuturePick): RosterAsset {
    const originalTeamName = teamNames.get(originalFranchiseKey) ?? null;
    const teamIndex = teams.findIndex(team => team.franchiseKey === originalFranchiseKey);
    const pick: PickAsset = { kind: 'pick', year, round, originalTeamName, player: null };
    return {
      ...pick,
      id: `${year}:${round}:${teamIndex}`,
      valueNow: getPickValueInSeason(pick, newestSeason),
    };
  }

  return teams.map(({ team, franchiseKey }) => {
    const players = rosterPlayers.filter(({ teamId }) => teamId === team.teamId).map(valuePlayer);
    const picks = futurePicks.filter(pick => pick.ownerFranchiseKey === franchiseKey).map(valuePick);
    return { ...team, assets: [...orderBy(players, ['valueNow'], ['desc']), ...picks] };
  });
}
