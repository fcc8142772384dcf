import { sumScoringWeights, type ScoringWeight } from '../scoringWeights';
import type { EspnScoringItem } from './responses';

const TEAM_DEFENSE_POSITION_ID = 16;
const RECEPTION_STAT_ID = 53;

/** The stats of one player that each `statId` scores. */
// prettier-ignore
const PLAYER_STATS: Record<number, string[]> = {
  0: ['pass_att'], 1: ['pass_cmp'], 2: ['pass_inc'], 3: ['pass_yd'], 4: ['pass_td'], 15: ['pass_td_40p'],
  16: ['pass_td_50p'], 17: ['bonus_pass_yd_300'], 18: ['bonus_pass_yd_400'], 19: ['pass_2pt'], 20: ['pass_int'],
  64: ['pass_sack'], 211: ['pass_fd'],

  23: ['rush_att'], 24: ['rush_yd'], 25: ['rush_td'], 26: ['rush_2pt'], 35: ['rush_td_40p'], 36: ['rush_td_50p'],
  37: ['bonus_rush_yd_100'], 38: ['bonus_rush_yd_200'], 212: ['rush_fd'],

  41: ['rec'], 53: ['rec'], 42: ['rec_yd'], 43: ['rec_td'], 44: ['rec_2pt'], 45: ['rec_td_40p'], 46: ['rec_td_50p'],
  56: ['bonus_rec_yd_100'], 57: ['bonus_rec_yd_200'], 58: ['rec_tgt'], 213: ['rec_fd'],

  63: ['fum_rec_td'], 68: ['fum'], 72: ['fum_lost'], 101: ['st_td'], 105: ['st_td'], 114: ['kr_yd'], 115: ['pr_yd'],

  80: ['fgm_0_19', 'fgm_20_29', 'fgm_30_39'], 77: ['fgm_40_49'], 74: ['fgm_50p'], 198: ['fgm_50_59'], 201: ['fgm_60p'],
  82: ['fgmiss_0_19', 'fgmiss_20_29', 'fgmiss_30_39'], 79: ['fgmiss_40_49'], 76: ['fgmiss_50p'], 200: ['fgmiss_50_59'],
  203: ['fgmiss_60p'], 83: ['fgm'], 84: ['fga'], 85: ['fgmiss'], 86: ['xpm'], 87: ['xpa'], 88: ['xpmiss'], 214: ['fgm_yds'],

  95: ['idp_int'], 96: ['idp_fum_rec'], 97: ['idp_blk_kick'], 98: ['idp_safe'], 99: ['idp_sack'], 103: ['idp_def_td'],
  106: ['idp_ff'], 107: ['idp_tkl_ast'], 108: ['idp_tkl_solo'], 109: ['idp_tkl'], 112: ['idp_tkl_loss'], 113: ['idp_pass_def'],
};

/**
 * The stats of a team defence. Where ESPN has several ids for one stat, such as kickoff and punt return touchdowns, the
 * first stands for all. ESPN's tiers of points allowed (14-17, 22-27, 35-45) stand for the nearest ones.
 */
// prettier-ignore
const TEAM_DEFENSE_STATS: Record<number, string[]> = {
  94: ['def_td'], 95: ['int'], 96: ['fum_rec', 'def_st_fum_rec'], 97: ['blk_kick'], 98: ['safe'], 99: ['sack'],
  101: ['def_st_td'], 103: ['def_td'], 105: ['def_td', 'def_st_td'], 106: ['ff'], 112: ['tkl_loss'],
  113: ['def_pass_def'], 114: ['def_kr_yd'], 115: ['def_pr_yd'], 206: ['def_2pt'],

  120: ['pts_allow'], 89: ['pts_allow_0'], 90: ['pts_allow_1_6'], 91: ['pts_allow_7_13'], 92: ['pts_allow_14_20'],
  122: ['pts_allow_21_27'], 123: ['pts_allow_28_34'], 124: ['pts_allow_35p'],
  187: ['pts_allow'], 188: ['pts_allow_0'], 189: ['pts_allow_1_6'], 190: ['pts_allow_7_13'], 191: ['pts_allow_14_20'],
  193: ['pts_allow_21_27'], 194: ['pts_allow_28_34'], 195: ['pts_allow_35p'],

  127: ['yds_allow'], 128: ['yds_allow_0_100'], 129: ['yds_allow_100_199'], 130: ['yds_allow_200_299'],
  131: ['yds_allow_300_349'], 132: ['yds_allow_350_399'], 133: ['yds_allow_400_449'], 134: ['yds_allow_450_499'],
  135: ['yds_allow_500_549'], 136: ['yds_allow_550p'],
};

const YARD_STEPS = [5, 10, 20, 25, 50, 100];

/** Runs of consecutive ids that score once for every `steps[index]` units. */
const STEPPED_STATS = [
  { firstStatId: 5, statName: 'pass_yd', steps: YARD_STEPS },
  { firstStatId: 11, statName: 'pass_cmp', steps: [5, 10] },
  { firstStatId: 13, statName: 'pass_inc', steps: [5, 10] },
  { firstStatId: 27, statName: 'rush_yd', steps: YARD_STEPS },
  { firstStatId: 33, statName: 'rush_att', steps: [5, 10] },
  { firstStatId: 47, statName: 'rec_yd', steps: YARD_STEPS },
  { firstStatId: 54, statName: 'rec', steps: [5, 10] },
  { firstStatId: 100, statName: 'idp_sack', steps: [0.5] },
  { firstStatId: 116, statName: 'kr_yd', steps: [10, 25] },
  { firstStatId: 118, statName: 'pr_yd', steps: [10, 25] },
];

/** By position id. */
const RECEPTION_BONUSES = { 2: 'bonus_rec_rb', 3: 'bonus_rec_wr', 4: 'bonus_rec_te' };

function listWeights({ statId, points, pointsOverrides }: EspnScoringItem): ScoringWeight[] {
  const weights: ScoringWeight[] = [];
  for (const statName of PLAYER_STATS[statId] ?? []) weights.push([statName, points]);
  for (const statName of TEAM_DEFENSE_STATS[statId] ?? [])
    weights.push([statName, pointsOverrides?.[TEAM_DEFENSE_POSITION_ID] ?? points]);
  for (const { firstStatId, statName, steps } of STEPPED_STATS) {
    const step = steps[statId - firstStatId];
    if (step) weights.push([statName, points / step]);
  }
  if (statId === RECEPTION_STAT_ID) {
    for (const [positionId, statName] of Object.entries(RECEPTION_BONUSES))
      weights.push([statName, (pointsOverrides?.[positionId] ?? points) - points]);
  }
  return weights;
}

export function mapScoring(scoringItems: EspnScoringItem[]): Record<string, number> {
  return sumScoringWeights(scoringItems.flatMap(listWeights));
}
