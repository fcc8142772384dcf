import type { Rankings } from '@rafters/contracts/rankings';
import type { Explanation } from '../../components/Sheet/ExplanationLink';

export function explainPower({ weights }: Rankings): Explanation[] {
  return [
    {
      term: 'Score',
      text: 'How far a team is above or below the league average on three measures. 0 is average, and +1 is well clear of it. Only finished regular-season weeks count.',
    },
    { term: `Points for · ${weights.pointsFor}%`, text: 'Total points this season.' },
    {
      term: `All-play record · ${weights.allPlay}%`,
      text: 'The record a team would have if it played everyone, every week. It takes schedule luck out.',
    },
    { term: `Recent form · ${weights.form}%`, text: 'Average points over the last 3 weeks.' },
    {
      term: 'Arrows',
      text: 'Spots gained or lost since the week before. Your commissioner sets the weights.',
    },
  ];
}

export function explainStandings({ hasMedianGames, playoffTeamCount }: Rankings): Explanation[] {
  const medianNote = hasMedianGames ? ' It includes the extra game against the league median each week.' : '';
  return [
    {
      term: 'Record',
      text: `The official regular-season record on your platform.${medianNote} Points for breaks ties.`,
    },
    { term: 'PF and PA', text: 'Points scored, and points scored by opponents.' },
    { term: 'Playoffs', text: `${playoffTeamCount} teams make the playoffs.` },
  ];
}
