import { FORM_WEEK_COUNT, type PlayerTable } from '@rafters/contracts/players';
import type { Explanation } from '../../components/Sheet/ExplanationLink';

const CURRENT_VALUE: Explanation = {
  term: 'Value',
  text: "What a player is worth in a trade, from 0 to 10,000. It blends what managers pay in drafts and trades with projected points under your league's scoring. Age counts in dynasty. It updates every week.",
};

const PAST_VALUE: Explanation = {
  term: 'Value',
  text: "What a player was worth in a trade when this season ended, from 0 to 10,000. It's an estimate from his scores up to then.",
};

const FORM: Explanation = {
  term: 'Form',
  text: `His last ${FORM_WEEK_COUNT} games against his season average. 1.20 is 20% hotter than usual. Byes and missed games don't count, and it takes ${FORM_WEEK_COUNT} games to show.`,
};

const POR: Explanation = {
  term: 'POR',
  text: "Points over replacement: how many more points a game he scores than the best player at his position who wouldn't start if every team in your league filled its lineup.",
};

const LEAGUE_SCORES_ONLY: Explanation = {
  term: 'This season',
  text: 'Only the weeks that a player spent on a roster in your league are counted.',
};

export function explainPlayerTable({ isNewestSeason, hasNflStats }: PlayerTable): Explanation[] {
  const explanations = [isNewestSeason ? CURRENT_VALUE : PAST_VALUE, FORM, POR];
  return hasNflStats ? explanations : [...explanations, LEAGUE_SCORES_ONLY];
}

export const CAREER_EXPLANATIONS: Explanation[] = [
  CURRENT_VALUE,
  FORM,
  POR,
  {
    term: 'Rosters',
    text: "Each row is an unbroken run with one manager. Wks is weeks on the roster. Pts includes weeks on the bench, and PPG leaves out byes and games he didn't play.",
  },
];
