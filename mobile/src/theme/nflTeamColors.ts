export interface NflTeamColors {
  fill: string;
  text: string;
}

const WHITE = '#FFFFFF';
const FREE_AGENT_COLORS: NflTeamColors = { fill: '#4A425C', text: WHITE };

const NFL_TEAM_COLORS: Record<string, NflTeamColors> = {
  ARI: { fill: '#97233F', text: WHITE },
  ATL: { fill: '#A71930', text: WHITE },
  BAL: { fill: '#35219B', text: WHITE },
  BUF: { fill: '#00338D', text: WHITE },
  CAR: { fill: '#0074B0', text: WHITE },
  CHI: { fill: '#14264A', text: '#FF8A4C' },
  CIN: { fill: '#C93D0C', text: WHITE },
  CLE: { fill: '#43290A', text: '#FF8A4C' },
  DAL: { fill: '#0D2A5C', text: WHITE },
  DEN: { fill: '#CC4310', text: WHITE },
  DET: { fill: '#0076B6', text: WHITE },
  GB: { fill: '#203731', text: '#FFB612' },
  HOU: { fill: '#0B2E42', text: WHITE },
  IND: { fill: '#003B7E', text: WHITE },
  JAX: { fill: '#006778', text: WHITE },
  KC: { fill: '#D81633', text: WHITE },
  LAC: { fill: '#0072B1', text: WHITE },
  LAR: { fill: '#003594', text: '#FFD100' },
  LV: { fill: '#26262B', text: '#C9CED1' },
  MIA: { fill: '#007C84', text: WHITE },
  MIN: { fill: '#4F2683', text: '#FFC62F' },
  NE: { fill: '#0A2C54', text: WHITE },
  NO: { fill: '#22252B', text: '#D3BC8D' },
  NYG: { fill: '#14307F', text: WHITE },
  NYJ: { fill: '#125740', text: WHITE },
  PHI: { fill: '#004C54', text: WHITE },
  PIT: { fill: '#22252B', text: '#FFB612' },
  SEA: { fill: '#0A2C54', text: '#7FD63C' },
  SF: { fill: '#AA0000', text: WHITE },
  TB: { fill: '#C20A0A', text: WHITE },
  TEN: { fill: '#2C6FB3', text: WHITE },
  WAS: { fill: '#5A1414', text: '#FFB612' },
};

export function getNflTeamColors(nflTeam: string | null): NflTeamColors {
  return NFL_TEAM_COLORS[nflTeam ?? ''] ?? FREE_AGENT_COLORS;
}
