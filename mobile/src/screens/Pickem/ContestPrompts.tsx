import type { ContestType } from '@rafters/contracts/contests';
import type { League } from '@rafters/contracts/leagues';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { useSaveContestMutation } from '../../store/api/pickemApi';
import { useResultToast } from '../../store/useResultToast';
import { CONTEST_TEXTS } from './contestTexts';

interface ContestPromptProps {
  league: League;
  type: ContestType;
}

/** Returns the props of a button that starts a contest with its default settings. */
function useStartAction({ league, type }: ContestPromptProps): Pick<ButtonProps, 'onPress' | 'isLoading'> {
  const [saveContest, { isLoading }] = useSaveContestMutation();
  const showResult = useResultToast();
  return { isLoading, onPress: () => showResult(saveContest({ leagueId: league.id, contest: { type } })) };
}

function describeCommissioner({ members }: League): string {
  const name = members.find(member => member.isCommissioner)?.displayName;
  return name ? `${name}, your commissioner,` : 'Your commissioner';
}

export function NoContest({ league, type }: ContestPromptProps): ReactElement {
  const startAction = useStartAction({ league, type });
  const { name, icon, introduction } = CONTEST_TEXTS[type];
  const title = `No ${name.toLowerCase()} yet`;

  if (league.role !== 'commissioner')
    return (
      <EmptyState
        icon={icon}
        title={title}
        message={`${introduction} ${describeCommissioner(league)} can start it.`}
      />
    );
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={introduction}
      action={{ label: `Start ${name.toLowerCase()}`, ...startAction }}
    />
  );
}

export function OffseasonBanner({ league, type }: ContestPromptProps): ReactElement {
  const startAction = useStartAction({ league, type });
  if (league.role !== 'commissioner')
    return (
      <Banner
        icon={CalendarCheck}
        message={`This season is over. ${describeCommissioner(league)} can start the next.`}
      />
    );
  return (
    <Banner icon={CalendarCheck} message="This season is over.">
      <Button size="small" label="Start the next" {...startAction} />
    </Banner>
  );
}
