import type { Question } from '@rafters/contracts/contests';
import type { League } from '@rafters/contracts/leagues';
import type { PredictionsBoard } from '@rafters/contracts/picks';
import { sortBy } from 'es-toolkit';
import { Avatar } from '../../components/Avatar/Avatar';
import type { SelectOption } from '../../components/Sheet/OptionSheet';

export function isAboutManagers(question: Question): boolean {
  return question.options.length === 0;
}

export function describeChoice(league: League, question: Question, choice: string): SelectOption<string> {
  if (!isAboutManagers(question)) return { value: choice, label: choice };
  const manager = league.managers.find(({ managerId }) => managerId === choice);
  return {
    value: choice,
    label: manager?.name ?? 'Former manager',
    leading: manager && <Avatar subject={manager} size={32} />,
  };
}

export function listChoices(
  league: League,
  board: PredictionsBoard,
  question: Question,
): SelectOption<string>[] {
  const toOption = (choice: string): SelectOption<string> => describeChoice(league, question, choice);
  return isAboutManagers(question)
    ? sortBy(board.managerIds.map(toOption), [option => option.label.toLowerCase()])
    : question.options.map(toOption);
}
