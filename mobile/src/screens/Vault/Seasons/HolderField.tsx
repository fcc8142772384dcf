import type { LeagueManager } from '@rafters/contracts/leagues';
import type { ManualSeasonFields, ManualSeasonInput } from '@rafters/contracts/vaultEdits';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '../../../components/Input/TextField';
import type { SelectOption } from '../../../components/Sheet/OptionSheet';
import { IconTile } from '../IconTile';
import { toManagerOption } from '../managerOption';
import { SelectField } from '../SelectField';

interface HolderFieldProps {
  control: Control<ManualSeasonFields, unknown, ManualSeasonInput>;
  name: 'champion' | 'runnerUp' | `records.${number}.holder`;
  label: string;
  managers: LeagueManager[];
}

/** Chooses one of `managers`, or takes the name of someone who left before the imported seasons. */
export function HolderField({ control, name, label, managers }: HolderFieldProps): ReactElement {
  const { field: managerField } = useController({ control, name: `${name}.managerId` });
  const { field: nameField, fieldState } = useController({ control, name: `${name}.name` });
  const [isNameTyped, setIsNameTyped] = useState(managerField.value === null && nameField.value !== '');
  const selectionError = managerField.value ? fieldState.error?.message : 'Choose someone.';
  const options: SelectOption<string | null | undefined>[] = [
    {
      value: null,
      label: 'Someone else',
      description: 'Type their name',
      leading: <IconTile icon={UserRoundPlus} />,
    },
    ...managers.map(toManagerOption),
  ];

  function chooseManager(managerId: string | null = null): void {
    if (managerId === null && isNameTyped) return;
    setIsNameTyped(managerId === null);
    managerField.onChange(managerId);
    nameField.onChange(managers.find(manager => manager.managerId === managerId)?.name ?? '');
  }

  return (
    <>
      <SelectField
        label={label}
        options={options}
        value={isNameTyped ? null : (managerField.value ?? undefined)}
        onChange={chooseManager}
        errorMessage={fieldState.error && !isNameTyped ? selectionError : undefined}
      />
      {isNameTyped && (
        <TextField
          label={`${label}'s name`}
          isLabelInline
          autoCapitalize="words"
          value={nameField.value}
          onChangeText={nameField.onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    </>
  );
}
