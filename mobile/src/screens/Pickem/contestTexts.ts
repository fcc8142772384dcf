import type { ContestType, MatchupSource } from '@rafters/contracts/contests';
import { PREDICTION_POINTS, WEEKLY_PICK_POINTS } from '@rafters/contracts/leaderboard';
import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import type { Explanation } from '../../components/Sheet/ExplanationLink';

export const CONTEST_TEXTS: Record<
  ContestType,
  { name: string; icon: LucideIcon; summary: string; introduction: string }
> = {
  weekly: {
    name: 'Weekly picks',
    icon: Target,
    summary: 'Call the winners every week',
    introduction: `Call the winners every week, for ${WEEKLY_PICK_POINTS} point each.`,
  },
  survivor: {
    name: 'Survivor pool',
    icon: ShieldCheck,
    summary: "One team a week. Lose and you're out",
    introduction: "Pick one NFL team a week, and never the same one twice. Lose once and you're out.",
  },
  season: {
    name: 'Season predictions',
    icon: Sparkles,
    summary: 'Call the season before it starts',
    introduction: `Call the champion, the top scorer and last place before the next Week 1 kickoff, for ${PREDICTION_POINTS} points each.`,
  },
};

export const SOURCE_TEXTS: Record<MatchupSource, { label: string; description: string }> = {
  league: { label: 'League matchups', description: "All lock at the week's first NFL kickoff" },
  nfl: { label: 'NFL games', description: 'Each locks at its own kickoff' },
};

const HIDDEN_PICKS: Explanation = {
  term: 'No peeking',
  text: 'Nobody sees your pick until it locks, not even the commissioner.',
};

export const WEEKLY_RULES: Explanation[] = [
  {
    term: 'Points',
    text: `${WEEKLY_PICK_POINTS} point for each correct pick. A tie or a cancelled game gives nobody a point.`,
  },
  {
    term: 'Locks',
    text: "An NFL game locks at its kickoff, and league matchups at the week's first NFL kickoff. If a game moves, its lock moves too. You can change a pick until then.",
  },
  { term: 'Offline', text: 'A pick counts when it reaches Rafters, so reconnect before the lock.' },
  HIDDEN_PICKS,
];

export const SURVIVOR_RULES: Explanation[] = [
  {
    term: 'One team a week',
    text: "Pick an NFL team to win. You can use each team once, and change your pick until that team's kickoff.",
  },
  {
    term: 'Staying alive',
    text: "A win, a tie or a cancelled game keeps you in. A loss knocks you out, and so does having no pick at the week's last kickoff.",
  },
  { term: 'Entry', text: "Pick in the contest's first week to enter." },
  {
    term: 'Winning',
    text: 'The last one left wins. If everyone left goes out in the same week, they share it. Survivor adds no leaderboard points.',
  },
  HIDDEN_PICKS,
];

export const PREDICTION_RULES: Explanation[] = [
  {
    term: 'Points',
    text: `${PREDICTION_POINTS} points for each correct prediction. They all lock at the Week 1 kickoff.`,
  },
  {
    term: 'Answers',
    text: "Most points and last place follow the regular-season standings, and the champion follows the final. Your commissioner settles the league's own questions.",
  },
  HIDDEN_PICKS,
];

export const LEADERBOARD_RULES: Explanation[] = [
  {
    term: 'Points',
    text: `${WEEKLY_PICK_POINTS} for each correct weekly pick and ${PREDICTION_POINTS} for each correct season prediction. Survivor has its own table.`,
  },
  { term: 'Ties', text: 'Members with the same points share a rank.' },
  { term: 'Arrows', text: 'Spots gained or lost in the latest week.' },
];
