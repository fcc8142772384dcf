import type { ClaimableTeam } from '@rafters/contracts/leagues';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { RadioMark } from '../../components/Input/RadioMark';
import { Row, RowText } from '../../components/Layout/Row';
import { Icon } from '../../components/Text/Icon';
import { formatRecord } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

interface ClaimableTeamRowProps {
  team: ClaimableTeam;
  isSelected: boolean;
  onPress: () => void;
}

export function ClaimableTeamRow({ team, isSelected, onPress }: ClaimableTeamRowProps): ReactElement {
  const isChecked = isSelected && !team.isClaimed;
  return (
    <Row
      role="radio"
      aria-checked={isChecked}
      isHighlighted={isChecked}
      haptic={team.isClaimed ? 'error' : 'selection'}
      onPress={onPress}
    >
      <Avatar subject={team} size={40} />
      {isSelected && team.isClaimed ? (
        <RowText title={team.name} subtitle="Team already claimed" subtitleColor="negative" />
      ) : (
        <RowText
          title={team.name}
          subtitle={joinDetails(
            team.ownerName,
            formatRecord(team),
            team.isClaimed ? 'Taken' : `Since ${team.firstYear}`,
          )}
        />
      )}
      {team.isClaimed ? <Icon icon={Lock} color="foregroundMuted" /> : <RadioMark isChecked={isChecked} />}
    </Row>
  );
}
