import type { League } from '@rafters/contracts/leagues';
import type { BoardQuery, SurvivorBoard, SurvivorEntry, SurvivorPick } from '@rafters/contracts/picks';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { useGetSurvivorBoardQuery } from '../../store/api/pickemApi';
import { BoardFrame, type BoardProps } from './BoardFrame';
import { BoardSummary, SummaryFigure } from './BoardSummary';
import { SURVIVOR_RULES } from './contestTexts';
import { Countdown } from './Countdown';
import { findNextLockTime } from './lockTime';
import { getNickname } from './NflTeamBadge';
import { NoSchedule } from './NoSchedule';
import { SurvivorRunCard, useOwnEntry } from './SurvivorRunCard';
import { describeEntry, formatRemainingCount } from './survivorStatus';
import { SurvivorTable } from './SurvivorTable';
import { TeamGrid } from './TeamGrid';
import { listTeamTiles } from './teamTiles';
import { usePickQueue } from './usePickQueue';
import { WeekChip } from './WeekChip';

const VIEW_NAMES = ['Pick a team', 'League table'] as const;

function describeWeekPick(pick: SurvivorPick | undefined, { week, firstWeek }: SurvivorBoard): string {
  if (!pick) return `Pick by the week's last kickoff to ${week === firstWeek ? 'enter' : 'stay alive'}.`;
  if (!pick.isLocked) return 'Saved. You can change it until kickoff.';
  return pick.result === 'pending' ? 'Locked in. Good luck.' : 'You survived this week.';
}

function SurvivorPicker({
  league,
  board,
  clockOffsetMs,
  entry,
}: BoardProps<SurvivorBoard> & { entry: SurvivorEntry }): ReactElement {
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('Pick a team');
  const { unsentChoices, unsentStatus, submitPick } = usePickQueue(board);
  const { week, games, entries } = board;

  const ownPicks = board.weeks.flatMap((pickWeek): SurvivorPick[] => {
    const choice = unsentChoices.get(pickWeek);
    return choice
      ? [{ week: pickWeek, choice, result: 'pending', isLocked: false }]
      : entry.picks.filter(pick => pick.week === pickWeek);
  });
  const pick = ownPicks.find(ownPick => ownPick.week === week);
  // Once a team is picked, only its own kickoff matters.
  const locksAt = findNextLockTime(
    games.filter(({ homeTeam, awayTeam }) => !pick || homeTeam === pick.choice || awayTeam === pick.choice),
  );

  return (
    <>
      <BoardSummary
        label={`Week ${week}`}
        headline={pick?.choice ? getNickname(pick.choice) : 'Make your pick'}
        figure={
          !pick?.isLocked && (
            <Countdown leagueId={league.id} locksAt={locksAt} clockOffsetMs={clockOffsetMs} />
          )
        }
        note={unsentChoices.has(week) ? unsentStatus.text : describeWeekPick(pick, board)}
      />
      <SurvivorRunCard entries={entries} />
      <SegmentedControl labels={VIEW_NAMES} value={viewName} onChange={setViewName} />
      {viewName === 'Pick a team' ? (
        <TeamGrid
          tiles={listTeamTiles(week, games, ownPicks)}
          onPick={choice => submitPick({ week, choice }, getNickname(choice))}
        />
      ) : (
        <SurvivorTable league={league} entries={entries} />
      )}
    </>
  );
}

function SurvivorContent(boardProps: BoardProps<SurvivorBoard>): ReactElement {
  const { year, weeks, entries } = boardProps.board;
  const entry = useOwnEntry(entries);
  if (weeks.length === 0) return <NoSchedule year={year} />;
  if (entry?.status === 'alive') return <SurvivorPicker {...boardProps} entry={entry} />;

  return (
    <>
      {entry && (
        <BoardSummary
          label={`${year} survivor`}
          headline={describeEntry(entry).text}
          figure={<SummaryFigure label="Left" value={formatRemainingCount(entries)} />}
        />
      )}
      <SurvivorRunCard entries={entries} />
      <SurvivorTable league={boardProps.league} entries={entries} />
    </>
  );
}

export function SurvivorSection({ league }: { league: League }): ReactElement {
  const [selection, setSelection] = useState<BoardQuery>({});
  const query = useGetSurvivorBoardQuery({ leagueId: league.id, ...selection });
  const board = query.data?.board;
  const isAlive = useOwnEntry(board?.entries ?? [])?.status === 'alive';
  return (
    <BoardFrame
      league={league}
      contestType="survivor"
      query={query}
      rules={SURVIVOR_RULES}
      weekChip={isAlive && <WeekChip board={board} selection={selection} onChange={setSelection} />}
      onYearChange={year => setSelection({ year })}
    >
      {boardProps => <SurvivorContent {...boardProps} />}
    </BoardFrame>
  );
}
