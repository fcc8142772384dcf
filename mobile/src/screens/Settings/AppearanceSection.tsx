import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { savePreferences } from '../../store/preferences';
import { invert } from 'es-toolkit';

const LABELS = { dark: 'Dark', light: 'Light', system: 'Match phone' } as const;

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <>
      <SectionLabel>Appearance</SectionLabel>
      <SegmentedControl
        labels={Object.values(LABELS)}
        value={LABELS[appearance]}
        onChange={label => dispatch(savePreferences({ appearance: invert(LABELS)[label] }))}
      />
    </>
  );
}
