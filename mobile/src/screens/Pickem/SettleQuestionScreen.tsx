import { PREDICTION_POINTS } from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import type { Prediction, PredictionsBoard } from '@rafters/contracts/picks';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { QueryView } from '../../components/Feedback/QueryView';
import { SummaryCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen, ScreenFooter } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useGetPredictionsBoardQuery, useSettleQuestionMutation } from '../../store/api/pickemApi';
import { OptionList } from './OptionList';
import { listChoices } from './predictionChoices';

interface AnswersFormProps {
  league: League;
  board: PredictionsBoard;
  prediction: Prediction;
}

function AnswersForm({ league, board, prediction }: AnswersFormProps): ReactElement {
  const navigation = useNavigation();
  const [settleQuestion, { error, isLoading }] = useSettleQuestionMutation();
  const [editedAnswers, setEditedAnswers] = useState<string[]>();
  const checkedAnswers = editedAnswers ?? prediction.answers ?? [];
  const options = listChoices(league, board, prediction).map(option => ({
    ...option,
    description: `${prediction.picks.filter(pick => pick.choice === option.value).length} picked`,
  }));

  async function saveAnswers(answers: string[] | null): Promise<void> {
    const result = await settleQuestion({
      leagueId: league.id,
      contestId: board.id,
      questionId: prediction.questionId,
      answers,
    });
    if (!result.error) navigation.goBack();
  }

  return (
    <>
      <ScrollContent>
        <SummaryCard>
          <AppText role="heading" variant="heading">
            {prediction.prompt}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            Tick every correct answer. Whoever picked one gets {PREDICTION_POINTS} points. You can change this
            later.
          </AppText>
        </SummaryCard>
        <OptionList
          role="checkbox"
          options={options}
          checkedValues={checkedAnswers}
          onPress={answer => setEditedAnswers(xor(checkedAnswers, [answer]))}
        />
        <Button
          variant="secondary"
          label="Void it, no points"
          isDisabled={isLoading}
          onPress={() => saveAnswers([])}
        />
        {prediction.answers && (
          <Button
            variant="plain"
            label="Mark as unsettled"
            isDisabled={isLoading}
            onPress={() => saveAnswers(null)}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <ErrorBanner error={error} />
        <Button
          label="Award points"
          isDisabled={checkedAnswers.length === 0}
          isLoading={isLoading}
          onPress={() => saveAnswers(checkedAnswers)}
        />
      </ScreenFooter>
    </>
  );
}

export function SettleQuestionScreen({
  route,
}: StaticScreenProps<{ leagueId: string; year: number; questionId: string }>): ReactElement {
  const { leagueId, year, questionId } = route.params;
  const league = useCachedLeague(leagueId);
  const query = useGetPredictionsBoardQuery({ leagueId, year });
  return (
    <Screen header={<Header title="Settle question" subtitle={`${year} predictions`} />}>
      <QueryView query={query}>
        {({ board }) => {
          const prediction = board?.predictions.find(candidate => candidate.questionId === questionId);
          return (
            league &&
            board &&
            prediction && <AnswersForm league={league} board={board} prediction={prediction} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
