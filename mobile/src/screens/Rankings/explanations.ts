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

export function explainOdds({ hasMedianGames, playoffTeamCount, teams }: Rankings): Explanation[] {
  const medianNote = hasMedianGames ? ', including the games against the median' : '';
  const divisionNote = teams.some(team => team.division) ? 'division winners first, then ' : '';
  return [
    {
      term: 'Odds',
      text: `After each sync we play the rest of the schedule 10,000 times${medianNote}, and count how often each team gets in.`,
    },
    {
      term: 'Scores',
      text: "Each team scores around its own average so far. Early in the season that average is pulled towards the league's, because a few weeks prove little.",
    },
    {
      term: 'Who gets in',
      text: `${playoffTeamCount} teams: ${divisionNote}the best records. Points for breaks ties.`,
    },
    {
      term: '100% and 0%',
      text: 'Shown only when no results could change it. Anything short of that reads >99% or <1%.',
    },
  ];
}
