import type { SeasonImport, SeasonImportState } from '@rafters/contracts/sync';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../components/Feedback/Spinner';
import { ProgressBar } from '../../components/Layout/ProgressBar';
import { Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { useColors } from '../../theme/ThemeScope';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { COVERAGE_NOTES } from '../../utils/seasons';

const STATUS_NAMES = { preseason: 'Preseason', in_season: 'In progress', complete: 'Finished' };

const STATE_ICONS: Record<SeasonImportState, ReactElement> = {
  waiting: <Icon icon={CircleDashed} size={22} color="foregroundMuted" />,
  importing: <Spinner />,
  imported: <Icon icon={CircleCheck} size={22} color="positive" />,
  failed: <Icon icon={CircleAlert} size={22} color="negative" />,
};

function describeImport({ state, error, championName, status, coverage, tradeCount }: SeasonImport): string {
  if (state === 'waiting') return 'Waiting';
  if (state === 'importing') return 'Importing';
  if (state === 'failed') return error ?? "Couldn't be imported";
  return joinDetails(
    championName ? `Won by ${championName}` : status && STATUS_NAMES[status],
    tradeCount > 0 && formatCount(tradeCount, 'trade'),
    coverage && COVERAGE_NOTES[coverage],
  );
}

export function SeasonImportRow({ season }: { season: SeasonImport }): ReactElement {
  const colors = useColors();
  const { year, state, progress } = season;
  return (
    <Row isHighlighted={state === 'importing'} aria-label={`${year} season: ${state}`}>
      <AppText
        variant="figure"
        color={state === 'waiting' ? 'foregroundMuted' : 'foreground'}
        className="min-w-12"
      >
        {year}
      </AppText>
      <View className="flex-1 gap-1.5">
        <AppText variant="caption" color={state === 'failed' ? 'negative' : 'foregroundSecondary'}>
          {describeImport(season)}
        </AppText>
        {state === 'importing' && <ProgressBar fraction={progress} color={colors.primary} />}
      </View>
      {STATE_ICONS[state]}
    </Row>
  );
}
