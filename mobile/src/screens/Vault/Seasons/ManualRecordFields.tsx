import type { LeagueManager } from '@rafters/contracts/leagues';
import { RECORD_DEFINITIONS } from '@rafters/contracts/records';
import {
  MANUAL_RECORD_KEYS,
  type HolderInput,
  type ManualRecordKey,
  type ManualSeasonFields,
  type ManualSeasonInput,
} from '@rafters/contracts/vaultEdits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { FormTextField } from '../../../components/Input/FormTextField';
import { Card } from '../../../components/Layout/Card';
import { RowText } from '../../../components/Layout/Row';
import { OptionSheet } from '../../../components/Sheet/OptionSheet';
import { IconTile } from '../IconTile';
import { RECORD_DISPLAYS } from '../Records/recordDisplay';
import { HolderField } from './HolderField';

export const BLANK_HOLDER: HolderInput = { managerId: null, name: '' };

interface ManualRecordFieldsProps {
  control: Control<ManualSeasonFields, unknown, ManualSeasonInput>;
  managers: LeagueManager[];
}

export function ManualRecordFields({ control, managers }: ManualRecordFieldsProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { fields, append, remove } = useFieldArray({ control, name: 'records' });
  const unusedKeys = MANUAL_RECORD_KEYS.filter(
    recordKey => !fields.some(field => field.recordKey === recordKey),
  );

  return (
    <>
      {fields.map(({ id, recordKey }, index) => {
        const { title, unit } = RECORD_DEFINITIONS[recordKey];
        return (
          <Card key={id}>
            <View className="flex-row items-center gap-2.5">
              <IconTile icon={RECORD_DISPLAYS[recordKey].icon} />
              <RowText title={title} />
              <IconButton icon={X} label={`Remove ${title}`} onPress={() => remove(index)} />
            </View>
            <HolderField
              control={control}
              name={`records.${index}.holder`}
              label="Holder"
              managers={managers}
            />
            <FormTextField
              control={control}
              name={`records.${index}.value`}
              label={unit === 'count' ? 'Games' : 'Points'}
              inputMode={unit === 'count' ? 'numeric' : 'decimal'}
            />
          </Card>
        );
      })}
      {unusedKeys.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a record (optional)"
          onPress={() => setIsChoosing(true)}
        />
      )}
      <OptionSheet<ManualRecordKey | null>
        title="Which record?"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        options={unusedKeys.map(recordKey => ({
          value: recordKey,
          label: RECORD_DEFINITIONS[recordKey].title,
          leading: <IconTile icon={RECORD_DISPLAYS[recordKey].icon} />,
        }))}
        value={null}
        onChange={recordKey => recordKey && append({ recordKey, holder: BLANK_HOLDER, value: '' })}
      />
    </>
  );
}
