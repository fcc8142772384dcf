import type { ContestList, ContestType } from '@rafters/contracts/contests';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/Input/Chip';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { CONTEST_TEXTS } from './contestTexts';
import { listAvailableTypes, listAvailableYears, type ContestControl } from './contestValues';
import { OptionList } from './OptionList';

/** The type and the season, which are fixed once a contest exists. */
export function NewContestFields({
  control,
  contests,
}: {
  control: ContestControl;
  contests: ContestList;
}): ReactElement {
  const typeField = useController({ control, name: 'type' }).field;
  const yearField = useController({ control, name: 'year' }).field;
  const typeOptions = listAvailableTypes(contests).map(type => {
    const { name, summary, icon } = CONTEST_TEXTS[type];
    return {
      value: type,
      label: name,
      description: summary,
      leading: <Icon icon={icon} color="primaryText" />,
    };
  });

  function changeType(type: ContestType): void {
    const years = listAvailableYears(contests, type);
    typeField.onChange(type);
    yearField.onChange(years[0]);
  }

  return (
    <>
      <SectionLabel>Type</SectionLabel>
      <OptionList role="radio" options={typeOptions} checkedValues={[typeField.value]} onPress={changeType} />
      <SectionLabel>Season</SectionLabel>
      <View className="flex-row items-center gap-2">
        {listAvailableYears(contests, typeField.value).map(year => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === yearField.value}
            onPress={() => yearField.onChange(year)}
          />
        ))}
        <AppText variant="caption" color="foregroundSecondary" className="flex-1 pl-1">
          {typeField.value === 'season'
            ? 'Predictions lock at the Week 1 kickoff.'
            : 'Starts with the next open week.'}
        </AppText>
      </View>
    </>
  );
}
