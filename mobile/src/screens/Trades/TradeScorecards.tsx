import type { TradeBasis, TradeSummary } from '@rafters/contracts/trades';
import type { ReactElement } from 'react';
import { Scorecard, type ScorecardSide } from './Scorecard';
import { describePointsVerdict, describeValueVerdict } from './verdicts';

function listSides(trade: TradeSummary, basis: TradeBasis): ScorecardSide[] {
  return trade.sides.map(side => ({ team: side, result: side.results[basis] }));
}

/** The grades by value. Once a redraft league's rosters have reset, the grades by points follow in an equal card. */
export function TradeScorecards({
  leagueId,
  trade,
}: {
  leagueId: string;
  trade: TradeSummary;
}): ReactElement {
  const sidesAtTrade = listSides(trade, 'valueAtTrade');
  const sidesNow = listSides(trade, 'valueNow');
  const sidesByPoints = listSides(trade, 'pointsSince');

  return (
    <>
      {trade.sides.every(side => side.isGradedAtTrade) ? (
        <Scorecard
          leagueId={leagueId}
          title="Graded at the time"
          basis="valueAtTrade"
          sides={sidesAtTrade}
          verdict="Nothing in this trade has market value today."
        />
      ) : (
        <Scorecard
          leagueId={leagueId}
          title={trade.haveRostersReset ? 'Value now' : undefined}
          basis="valueNow"
          sides={sidesNow}
          verdict={describeValueVerdict(sidesAtTrade, sidesNow)}
        />
      )}
      {trade.haveRostersReset && (
        <Scorecard
          leagueId={leagueId}
          title="Points since"
          basis="pointsSince"
          sides={sidesByPoints}
          verdict={describePointsVerdict(sidesByPoints)}
        />
      )}
    </>
  );
}
