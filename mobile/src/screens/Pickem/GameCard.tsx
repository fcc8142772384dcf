import { WEEKLY_PICK_POINTS } from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import type { GameSide, WeeklyGame } from '@rafters/contracts/picks';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Layout/Card';
import { CardHeading } from './CardHeading';
import { GameSideButton, getSideName } from './GameSideButton';
import { formatKickoffDate } from './lockTime';
import { PicksSheet } from './PicksSheet';
import { describePick } from './pickStatus';
import type { PickQueue } from './usePickQueue';

const RESULT_LABELS = { home: 'Final', away: 'Final', tie: 'Final · Tie', cancelled: 'Cancelled' };

function describeGame({ result, isLocked, locksAt }: WeeklyGame): string {
  if (result) return RESULT_LABELS[result];
  if (isLocked) return 'In progress';
  return formatKickoffDate(locksAt);
}

interface GameCardProps {
  league: League;
  game: WeeklyGame;
  queue: PickQueue;
}

/** A tap on a side picks it. After the lock, it shows who picked what. */
export function GameCard({ league, game, queue }: GameCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { gameId, home, away } = game;
  const status = queue.unsentChoices.has(gameId)
    ? queue.unsentStatus
    : describePick({ ...game, points: WEEKLY_PICK_POINTS });

  function pressSide(side: GameSide): void {
    if (game.isLocked) setIsSheetOpen(true);
    else if (side.choice !== game.ownChoice)
      queue.submitPick({ gameId, choice: side.choice }, getSideName(side));
  }

  return (
    <View>
      <Card>
        <CardHeading label={describeGame(game)} status={status} />
        <View className="flex-row gap-2">
          <GameSideButton game={game} sideName="away" onPress={() => pressSide(away)} />
          <GameSideButton game={game} sideName="home" onPress={() => pressSide(home)} />
        </View>
      </Card>
      {game.isLocked && (
        <PicksSheet
          league={league}
          title={`${getSideName(away)} ${home.team ? 'vs' : 'at'} ${getSideName(home)}`}
          picks={game.picks}
          getChoiceLabel={choice => getSideName(choice === home.choice ? home : away)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
