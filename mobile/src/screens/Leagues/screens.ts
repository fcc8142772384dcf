import { LeagueHomeScreen } from '../LeagueHome/LeagueHomeScreen';
import { ClaimTeamScreen } from './ClaimTeamScreen';
import { JoinLeagueScreen } from './JoinLeagueScreen';
import { MyLeaguesScreen } from './MyLeaguesScreen';

export const LEAGUE_SCREENS = {
  MyLeagues: MyLeaguesScreen,
  JoinLeague: JoinLeagueScreen,
  ClaimTeam: ClaimTeamScreen,
  LeagueHome: LeagueHomeScreen,
};
