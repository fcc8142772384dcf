import { PREDICTION_POINTS } from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import type { Prediction, PredictionsBoard } from '@rafters/contracts/picks';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { compact, uniq } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Gavel from 'lucide-react-native/icons/gavel';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Touchable, type TouchableProps } from '../../components/Button/Touchable';
import { Card } from '../../components/Layout/Card';
import { RowText } from '../../components/Layout/Row';
import { OptionSheet, type SelectOption } from '../../components/Sheet/OptionSheet';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { joinDetails } from '../../utils/formatText';
import { CardHeading } from './CardHeading';
import { PicksSheet } from './PicksSheet';
import { describePick } from './pickStatus';
import { describeChoice, isAboutManagers, listChoices } from './predictionChoices';
import type { PickQueue } from './usePickQueue';

interface PredictionCardProps {
  league: League;
  board: PredictionsBoard;
  prediction: Prediction;
  queue: PickQueue;
}

interface ChoiceFieldProps extends Pick<TouchableProps, 'onPress' | 'aria-label' | 'disabled'> {
  option: Pick<SelectOption<string>, 'label' | 'leading'>;
  isPicked: boolean;
  /** Shown on the right. */
  children: ReactNode;
}

function ChoiceField({ option, isPicked, children, ...touchableProps }: ChoiceFieldProps): ReactElement {
  return (
    <Touchable
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border px-3',
        isPicked ? 'border-primary bg-primaryTint' : 'border-outlineEmphasis bg-transparent',
      )}
      {...touchableProps}
    >
      {option.leading}
      <RowText title={option.label} />
      {children}
    </Touchable>
  );
}

function OpenPrediction({ league, board, prediction, queue }: PredictionCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { questionId, prompt, ownChoice } = prediction;
  const placeholder = { label: isAboutManagers(prediction) ? 'Choose a team' : 'Choose an answer' };
  const option = ownChoice ? describeChoice(league, prediction, ownChoice) : placeholder;

  return (
    <View>
      <ChoiceField
        option={option}
        isPicked={ownChoice !== null}
        aria-label={`${prompt} ${option.label}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon icon={ChevronDown} size={18} color="foregroundSecondary" />
      </ChoiceField>
      <OptionSheet
        title={prompt}
        options={listChoices(league, board, prediction)}
        value={ownChoice ?? ''}
        onChange={choice =>
          queue.submitPick({ questionId, choice }, describeChoice(league, prediction, choice).label)
        }
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

function LockedPrediction({ league, board, prediction }: PredictionCardProps): ReactElement {
  const navigation = useNavigation();
  const { openManager } = useLeagueLinks(league.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { questionId, kind, prompt, ownChoice, answers, picks } = prediction;

  return (
    <View className="gap-2">
      {uniq(compact([ownChoice, ...(answers ?? [])])).map(choice => (
        <ChoiceField
          key={choice}
          option={describeChoice(league, prediction, choice)}
          isPicked={choice === ownChoice}
          disabled={!isAboutManagers(prediction)}
          onPress={() => openManager(choice)}
        >
          <AppText
            variant="captionStrong"
            color={answers?.includes(choice) ? 'positive' : 'foregroundSecondary'}
          >
            {joinDetails(choice === ownChoice && 'Your pick', answers?.includes(choice) && 'Correct')}
          </AppText>
        </ChoiceField>
      ))}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          size="small"
          variant="secondary"
          icon={Users}
          label="Who picked what"
          onPress={() => setIsSheetOpen(true)}
        />
        {kind === 'custom' && league.role === 'commissioner' && (
          <Button
            size="small"
            variant={answers ? 'secondary' : 'primary'}
            icon={Gavel}
            label={answers ? 'Change' : 'Settle'}
            onPress={() =>
              navigation.navigate('SettleQuestion', { leagueId: league.id, year: board.year, questionId })
            }
          />
        )}
        <PicksSheet
          league={league}
          title={prompt}
          picks={picks}
          getChoiceLabel={choice => describeChoice(league, prediction, choice).label}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      </View>
    </View>
  );
}

export function PredictionCard(props: PredictionCardProps): ReactElement {
  const {
    board: { isLocked },
    prediction,
    queue,
  } = props;
  const status = queue.unsentChoices.has(prediction.questionId)
    ? queue.unsentStatus
    : describePick({ ...prediction, isLocked, points: PREDICTION_POINTS });

  return (
    <Card>
      <View className="gap-1">
        <CardHeading label={prediction.answers ? 'Settled' : `${PREDICTION_POINTS} points`} status={status} />
        <AppText role="heading" variant="bodyStrong">
          {prediction.prompt}
        </AppText>
      </View>
      {isLocked ? <LockedPrediction {...props} /> : <OpenPrediction {...props} />}
    </Card>
  );
}
