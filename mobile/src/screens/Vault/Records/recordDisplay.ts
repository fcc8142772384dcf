import type { RecordEntry, RecordKey } from '@rafters/contracts/records';
import { uniq } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clover from 'lucide-react-native/icons/clover';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import Shield from 'lucide-react-native/icons/shield';
import Sigma from 'lucide-react-native/icons/sigma';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Ticket from 'lucide-react-native/icons/ticket';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Turtle from 'lucide-react-native/icons/turtle';
import Zap from 'lucide-react-native/icons/zap';
import type { Explanation } from '../../../components/Sheet/ExplanationLink';
import { joinDetails } from '../../../utils/formatText';

/** Each record's icon, and its definition in the user's words. */
export const RECORD_DISPLAYS: Record<RecordKey, { icon: LucideIcon; description: string }> = {
  highestWeek: { icon: Flame, description: 'The most points by one team in one week.' },
  biggestBlowout: { icon: Zap, description: 'The widest winning margin.' },
  closestWin: { icon: Ruler, description: 'The narrowest winning margin.' },
  mostPointsInLoss: { icon: HeartCrack, description: 'The highest score that still lost.' },
  fewestPointsInWin: { icon: Clover, description: 'The lowest score that still won.' },
  lowestWeek: { icon: Snowflake, description: 'The fewest points by one team in one week.' },
  highestCombinedScore: { icon: Swords, description: 'The most points by both teams in one game.' },
  highestPlayoffWeek: { icon: Star, description: 'The most points by one team in one playoff week.' },
  bestSeasonRecord: { icon: Crown, description: 'The best win rate in a finished regular season.' },
  mostSeasonPoints: { icon: Sigma, description: 'The most points in a finished regular season.' },
  highestSeasonAverage: {
    icon: Gauge,
    description: 'The most points per week in a finished regular season.',
  },
  highestOpponentAverage: {
    icon: Mountain,
    description: 'The most points faced per game in a regular season.',
  },
  lowestSeasonAverage: { icon: Turtle, description: 'The fewest points per week in a regular season.' },
  worstSeasonRecord: { icon: TrendingDown, description: 'The worst win rate in a finished regular season.' },
  mostSeasonTrades: { icon: ArrowLeftRight, description: 'The most trades by one team in one season.' },
  mostTitles: { icon: Trophy, description: 'Championships won, including typed-in seasons.' },
  mostCareerWins: { icon: Medal, description: 'Official regular-season wins across every season.' },
  bestCareerWinRate: { icon: Percent, description: 'Regular-season win rate, after at least one season.' },
  mostCareerPoints: { icon: Sigma, description: 'Regular-season points across every season.' },
  mostPlayoffAppearances: { icon: Ticket, description: 'Seasons in the championship bracket.' },
  mostPlayoffWins: { icon: Swords, description: 'Games won in the championship bracket.' },
  mostWeeklyHighs: { icon: Flame, description: "Regular-season weeks with the league's top score." },
  longestWinStreak: { icon: TrendingUp, description: 'Wins in a row, through playoffs and seasons.' },
  longestLosingStreak: { icon: TrendingDown, description: 'Losses in a row, through playoffs and seasons.' },
  longestPlayoffStreak: { icon: CalendarCheck, description: 'Seasons in a row that reached the playoffs.' },
  longestMissedPlayoffStreak: { icon: Sun, description: 'Seasons in a row that missed the playoffs.' },
  bestPlayerWeek: { icon: Star, description: 'The most points by a starter in one week.' },
  bestPlayerSeason: { icon: Crown, description: "The most points as one team's starter in one season." },
  mostPlayerPointsForManager: { icon: HeartHandshake, description: "All points as one manager's starter." },
  bestQuarterbackWeek: { icon: Target, description: 'The best week by a starting quarterback.' },
  bestRunningBackWeek: { icon: Footprints, description: 'The best week by a starting running back.' },
  bestReceiverWeek: { icon: Hand, description: 'The best week by a starting wide receiver.' },
  bestTightEndWeek: { icon: Shield, description: 'The best week by a starting tight end.' },
  bestBenchWeek: { icon: Armchair, description: 'The best week by a player who was left on the bench.' },
};

/** Returns the player's name for a player record, and the team's otherwise. */
export function getEntryName({ player, holder }: RecordEntry): string {
  return (player ?? holder).name;
}

export function describeEntry({ period, note, player, holder }: RecordEntry): string {
  return joinDetails(period, player ? holder.name : note);
}

/** Returns "Hail Marys · 2021 Week 3", or the names of those who share the record. */
export function describeHolders(entries: RecordEntry[]): string {
  const names = uniq(entries.map(getEntryName));
  if (names.length > 2) return `Shared by ${names.length}: ${names.join(', ')}`;
  if (names.length === 2) return names.join(' and ');
  return joinDetails(names[0], entries.length > 1 ? `${entries.length} times` : entries[0]?.period);
}

export const RECORD_EXPLANATIONS: Explanation[] = [
  {
    term: 'What counts',
    text: 'Finished regular-season and playoff games. Byes and consolation games do not, and neither does a score of 0, which means that your platform lost the data.',
  },
  { term: 'Two-week games', text: 'They count as one win or loss, and set no single-week record.' },
  {
    term: 'Median games and doubleheaders',
    text: 'Every result counts in a win-loss record, but a week’s points count once. Streaks use head-to-head games only.',
  },
  { term: 'Ties', text: 'Equal marks share a record.' },
];
