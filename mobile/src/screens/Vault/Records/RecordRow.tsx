import { formatRecordValue, RECORD_DEFINITIONS, type RecordKey } from '@rafters/contracts/records';
import type { ReactElement } from 'react';
import { Row, RowText } from '../../../components/Layout/Row';
import { AppText } from '../../../components/Text/AppText';
import { IconTile } from '../IconTile';
import { RECORD_DISPLAYS } from './recordDisplay';

interface RecordRowProps {
  recordKey: RecordKey;
  subtitle: string;
  value: number;
  onPress: () => void;
}

export function RecordRow({ recordKey, subtitle, value, onPress }: RecordRowProps): ReactElement {
  return (
    <Row onPress={onPress}>
      <IconTile icon={RECORD_DISPLAYS[recordKey].icon} />
      <RowText title={RECORD_DEFINITIONS[recordKey].title} subtitle={subtitle} />
      <AppText variant="figure">{formatRecordValue(recordKey, value)}</AppText>
    </Row>
  );
}
