import type { ReactElement } from 'react';
import { ExplanationLink, type Explanation } from '../Sheet/ExplanationLink';

const EXPLANATIONS: Explanation[] = [
  {
    term: 'Grade',
    text: 'What a team got minus what it gave, as a share of the larger of the two. A+ from +30%, A from +20%, B from +10%, D from −10% and F from −20%. In between is a C.',
  },
  {
    term: 'Value now',
    text: "This week's market value in your league, from 0 to 10,000, so grades move as careers do. A retired player is worth 0. If nothing in a trade has value left, it keeps its grade from the time.",
  },
  {
    term: 'At the time',
    text: 'The value on the day, using only what was known then. ~ marks an estimate from earlier scores or a draft round, and — means that nothing was known yet.',
  },
  {
    term: 'Points since',
    text: 'Points scored in any starting lineup of this league after the trade. Outside dynasty, only that season counts.',
  },
  {
    term: 'Picks and FAAB',
    text: 'A pick is valued by its round until it is used, and then as the player it became. Waiver budget is listed but worth 0.',
  },
  { term: 'Ledger', text: 'B or better is a win, D or worse is a loss, and C is even.' },
];

export function GradeExplanationLink({ title = 'How trades are graded' }: { title?: string }): ReactElement {
  return <ExplanationLink title={title} explanations={EXPLANATIONS} />;
}
