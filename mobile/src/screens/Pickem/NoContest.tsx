import type { ContestType } from '@rafters/contracts/contests';
import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { useSaveContestMutation } from '../../store/api/pickemApi';
import { useResultToast } from '../../store/useResultToast';
import { CONTEST_TEXTS } from './contestTexts';

/** The commissioner starts a contest of `type` with its default settings. Members are told who can. */
export function NoContest({ league, type }: { league: League; type: ContestType }): ReactElement {
  const [saveContest, { isLoading }] = useSaveContestMutation();
  const showResult = useResultToast();
  const { name, icon, introduction } = CONTEST_TEXTS[type];
  const title = `No ${name.toLowerCase()} yet`;

  if (league.role !== 'commissioner') {
    const commissionerName = league.members.find(member => member.isCommissioner)?.displayName;
    const commissioner = commissionerName ? `${commissionerName}, your commissioner,` : 'Your commissioner';
    return <EmptyState icon={icon} title={title} message={`${introduction} ${commissioner} can start it.`} />;
  }

  const startContest = (): void => void showResult(saveContest({ leagueId: league.id, contest: { type } }));
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={introduction}
      action={{ label: `Start ${name.toLowerCase()}`, onPress: startContest, isLoading }}
    />
  );
}
