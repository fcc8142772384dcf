import type { TeamSummary } from '@rafters/contracts/leagues';
import type { BracketGame, BracketRound } from '@rafters/contracts/vault';
import { joinDetails } from '../../../utils/formatText';

/** A game, a team's bye, or a gap that keeps the later rounds aligned. */
export interface BracketSlot {
  game?: BracketGame;
  byeTeam?: TeamSummary;
}

export interface BracketColumn {
  title: string;
  slots: BracketSlot[];
}

const LAST_ROUND_TITLES = ['Final', 'Semifinals', 'Quarterfinals'];

/** Returns the two slots of the previous round, whose `games` are given, that lead to `slot`. */
function listSourceSlots(slot: BracketSlot, games: BracketGame[]): BracketSlot[] {
  const teams = slot.game?.sides.map(side => side.team) ?? [slot.byeTeam, undefined];
  return teams.map(team => {
    const game = games.find(({ sides }) => sides.some(side => side.team.teamId === team?.teamId));
    return game ? { game } : { byeTeam: team };
  });
}

/** Orders each round so that slots 2n and 2n + 1 lead to slot n of the next round, also after reseeding. */
export function layOutBracket(rounds: BracketRound[]): BracketColumn[] {
  const columns: BracketColumn[] = [];
  for (const { week, games } of [...rounds].reverse()) {
    const sourceSlots = columns[0]?.slots.flatMap(slot => listSourceSlots(slot, games)) ?? [];
    const otherGames = games.filter(game => !sourceSlots.some(slot => slot.game === game));
    const slots = [...sourceSlots, ...otherGames.map(game => ({ game }))];
    columns.unshift({ title: joinDetails(LAST_ROUND_TITLES[Math.log2(slots.length)], `Wk ${week}`), slots });
  }
  return columns;
}
