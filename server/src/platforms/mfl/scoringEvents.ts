// MFL scores each position by its own rules, while a stat has one weight. So each stat takes the rules of the position
// that earns it most.

type StatSource = [position: string, event: string, statName: string];

/** Stats that score by the unit. The last element is a typical game's value, where that is not 1. */
// prettier-ignore
export const COUNTED_STATS: [...StatSource, typicalValue?: number][] = [
  ['QB', 'PY', 'pass_yd', 200], ['QB', '#P', 'pass_td'], ['QB', 'IN', 'pass_int'], ['QB', 'P2', 'pass_2pt'],
  ['QB', 'PA', 'pass_att'], ['QB', 'PC', 'pass_cmp'], ['QB', 'INC', 'pass_inc'], ['QB', 'TSK', 'pass_sack'],
  ['QB', '#IT', 'pass_int_td'], ['QB', '1P', 'pass_fd'], ['QB', 'FD', 'bonus_fd_qb'],

  ['RB', 'RY', 'rush_yd', 50], ['RB', '#R', 'rush_td'], ['RB', 'R2', 'rush_2pt'], ['RB', 'RA', 'rush_att'],
  ['RB', 'RCY', 'rush_rec_yd', 50], ['RB', '1R', 'rush_fd'], ['RB', 'FD', 'bonus_fd_rb'],
  ['RB', 'FU', 'fum'], ['RB', 'FL', 'fum_lost'], ['RB', 'FLO', 'fum_lost'], ['RB', '#FR', 'fum_rec_td'],

  ['WR', 'CC', 'rec'], ['WR', 'CY', 'rec_yd', 50], ['WR', '#C', 'rec_td'], ['WR', 'C2', 'rec_2pt'],
  ['WR', 'TGT', 'rec_tgt'], ['WR', '1C', 'rec_fd'], ['WR', 'FD', 'bonus_fd_wr'], ['TE', 'FD', 'bonus_fd_te'],
  ['WR', 'KY', 'kr_yd', 25], ['WR', 'UY', 'pr_yd', 25], ['WR', '#KT', 'st_td'],

  ['PK', '#F', 'fgm'], ['PK', '#M', 'fgmiss'], ['PK', 'EP', 'xpm'], ['PK', 'EM', 'xpmiss'],

  ['Def', 'SK', 'sack'], ['Def', 'IC', 'int'], ['Def', 'FC', 'fum_rec'], ['Def', 'FF', 'ff'], ['Def', 'SF', 'safe'],
  ['Def', 'BLF', 'blk_kick'], ['Def', 'D2', 'def_2pt'], ['Def', '#T', 'def_td'], ['Def', '#T', 'def_st_td'],
  ['Def', '#D', 'def_td'], ['Def', '#IR', 'def_td'], ['Def', '#KT', 'def_st_td'],

  ['LB', 'TK', 'idp_tkl_solo'], ['LB', 'TKD', 'idp_tkl_solo'], ['LB', 'AS', 'idp_tkl_ast'], ['LB', 'ASD', 'idp_tkl_ast'],
  ['LB', 'TKL', 'idp_tkl_loss'], ['LB', 'FF', 'idp_ff'], ['LB', 'FC', 'idp_fum_rec'], ['LB', 'FCD', 'idp_fum_rec'],
  ['DE', 'SK', 'idp_sack'], ['DE', 'QH', 'idp_qb_hit'], ['DE', 'SF', 'idp_safe'],
  ['CB', 'IC', 'idp_int'], ['CB', 'PD', 'idp_pass_def'], ['CB', '#D', 'idp_def_td'], ['CB', '#IR', 'idp_def_td'],
];

/** Stats that score a flat bonus when a game reaches the threshold. */
// prettier-ignore
export const GAME_BONUSES: [...StatSource, threshold: number][] = [
  ['QB', 'PY', 'bonus_pass_yd_300', 300], ['QB', 'PY', 'bonus_pass_yd_400', 400],
  ['RB', 'RY', 'bonus_rush_yd_100', 100], ['RB', 'RY', 'bonus_rush_yd_200', 200],
  ['WR', 'CY', 'bonus_rec_yd_100', 100], ['WR', 'CY', 'bonus_rec_yd_200', 200],
];

/** Stats whose event is a length or a total, not a count. Each is worth what a value in the middle of its range scores. */
// prettier-ignore
export const SAMPLED_STATS: [...StatSource, sampleValue: number][] = [
  ['QB', 'PS', 'pass_td', 10], ['RB', 'RS', 'rush_td', 5], ['WR', 'RC', 'rec_td', 10], ['WR', 'KO', 'st_td', 95],
  ['Def', 'IR', 'def_td', 40], ['Def', 'KO', 'def_st_td', 95],

  ['PK', 'FG', 'fgm_0_19', 19], ['PK', 'FG', 'fgm_20_29', 25], ['PK', 'FG', 'fgm_30_39', 35],
  ['PK', 'FG', 'fgm_40_49', 45], ['PK', 'FG', 'fgm_50p', 54], ['PK', 'MG', 'fgmiss', 45],

  ...['TPA', 'OPA'].flatMap((event): [...StatSource, number][] => [
    ['Def', event, 'pts_allow_0', 0], ['Def', event, 'pts_allow_1_6', 3], ['Def', event, 'pts_allow_7_13', 10],
    ['Def', event, 'pts_allow_14_20', 17], ['Def', event, 'pts_allow_21_27', 24],
    ['Def', event, 'pts_allow_28_34', 31], ['Def', event, 'pts_allow_35p', 38],
  ]),
];
