import type { ContestDetail, ContestList, ContestType } from '@rafters/contracts/contests';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Feedback/Banner';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Row } from '../../components/Layout/Row';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useGetContestQuery, useListContestsQuery } from '../../store/api/pickemApi';
import { joinDetails } from '../../utils/formatText';
import { BoardSummary } from './BoardSummary';
import { ContestForm } from './ContestForm';
import { CONTEST_TEXTS, SOURCE_TEXTS } from './contestTexts';
import { getContestValues, getNewContestValues, listAvailableTypes } from './contestValues';
import { NewContestFields } from './NewContestFields';

const EDIT_NOTES: Record<ContestType, string> = {
  weekly: 'Changing what to pick clears the picks made so far.',
  survivor: 'Survivor has no settings. You can delete it until a pick locks.',
  season: 'Changing a question or its answers clears the picks for that question.',
};

function NewContestForm({ leagueId, contests }: { leagueId: string; contests: ContestList }): ReactElement {
  const [type] = listAvailableTypes(contests);
  if (!type)
    return (
      <EmptyState
        icon={CalendarCheck}
        title="Everything is running"
        message="You can set up another season once the next one has kicked off."
      />
    );
  return (
    <ContestForm leagueId={leagueId} defaultValues={getNewContestValues(contests, type)}>
      {control => <NewContestFields control={control} contests={contests} />}
    </ContestForm>
  );
}

function ContestSettings({ contest }: { contest: ContestDetail }): ReactElement {
  const { id, leagueId, type, year, matchupSource, firstWeek, questions } = contest;
  const note = joinDetails(
    matchupSource && SOURCE_TEXTS[matchupSource].label,
    type !== 'season' && `From Week ${firstWeek}`,
  );
  const summary = <BoardSummary label={`${year} season`} headline={CONTEST_TEXTS[type].name} note={note} />;

  if (contest.hasLockedPicks) {
    return (
      <ScrollContent>
        {summary}
        <Banner icon={Lock} message="Picks have locked, so this contest can't be changed or deleted." />
        {questions.length > 0 && (
          <ListCard>
            {questions.map(({ questionId, prompt }) => (
              <Row key={questionId}>
                <AppText variant="row" className="flex-1">
                  {prompt}
                </AppText>
              </Row>
            ))}
          </ListCard>
        )}
      </ScrollContent>
    );
  }

  const values = getContestValues(contest);
  return (
    // The key restarts the form if the server's settings differ from the cached ones.
    <ContestForm key={JSON.stringify(values)} leagueId={leagueId} contestId={id} defaultValues={values}>
      {() => (
        <>
          {summary}
          <Banner message={EDIT_NOTES[type]} />
        </>
      )}
    </ContestForm>
  );
}

function NewContest({ leagueId }: { leagueId: string }): ReactElement {
  const query = useListContestsQuery({ leagueId });
  return (
    <QueryView query={query}>
      {contests => <NewContestForm leagueId={leagueId} contests={contests} />}
    </QueryView>
  );
}

function ExistingContest(ids: { leagueId: string; contestId: string }): ReactElement {
  const query = useGetContestQuery(ids);
  return <QueryView query={query}>{contest => <ContestSettings contest={contest} />}</QueryView>;
}

export function ContestEditorScreen({
  route,
}: StaticScreenProps<{ leagueId: string; contestId?: string }>): ReactElement {
  const { leagueId, contestId } = route.params;
  return (
    <Screen header={<Header title={contestId ? 'Edit contest' : 'New contest'} />}>
      {contestId ? (
        <ExistingContest leagueId={leagueId} contestId={contestId} />
      ) : (
        <NewContest leagueId={leagueId} />
      )}
    </Screen>
  );
}
