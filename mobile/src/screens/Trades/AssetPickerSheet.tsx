import type { ValuedRoster } from '@rafters/contracts/trades';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { RadioMark } from '../../components/Input/RadioMark';
import { ListCard } from '../../components/Layout/Card';
import { Row } from '../../components/Layout/Row';
import { Sheet, type SheetControl } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { AssetIdentity } from '../../components/Trade/AssetIdentity';
import { formatNumber } from '../../utils/formatNumber';

interface AssetPickerSheetProps extends SheetControl {
  roster: ValuedRoster;
  checkedIds: string[];
  onToggle: (assetId: string) => void;
}

/** Closes on each choice, so that the user sees the grades change. */
export function AssetPickerSheet({
  roster,
  checkedIds,
  onToggle,
  ...sheetProps
}: AssetPickerSheetProps): ReactElement {
  function chooseAsset(assetId: string): void {
    sheetProps.onClose();
    onToggle(assetId);
  }

  return (
    <Sheet
      title={`${roster.name} send`}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      {roster.assets.length === 0 ? (
        <AppText color="foregroundSecondary">
          This team has no players yet. Rosters fill after the draft.
        </AppText>
      ) : (
        <ListCard>
          {roster.assets.map(asset => {
            const isChecked = checkedIds.includes(asset.id);
            return (
              <Row
                key={asset.id}
                role="checkbox"
                aria-checked={isChecked}
                isHighlighted={isChecked}
                haptic="selection"
                onPress={() => chooseAsset(asset.id)}
              >
                <AssetIdentity asset={asset} />
                <AppText variant="figure">{formatNumber(asset.valueNow)}</AppText>
                <RadioMark isChecked={isChecked} />
              </Row>
            );
          })}
        </ListCard>
      )}
    </Sheet>
  );
}
