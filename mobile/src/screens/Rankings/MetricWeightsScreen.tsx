import { zodResolver } from '@hookform/resolvers/zod';
import {
  rankingWeightsSchema,
  sumWeights,
  WEIGHT_TOTAL,
  type PowerMetrics,
  type Rankings,
} from '@rafters/contracts/rankings';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { QueryView } from '../../components/Feedback/QueryView';
import { Slider } from '../../components/Input/Slider';
import { Card } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen, ScreenFooter } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useGetRankingsQuery, useSaveWeightsMutation } from '../../store/api/rankingsApi';
import { balanceWeights, WEIGHT_STEP } from './balanceWeights';
import { WeightsPreview } from './WeightsPreview';

const METRICS: { name: keyof PowerMetrics; label: string; description: string }[] = [
  { name: 'pointsFor', label: 'Points for', description: 'Total points this season' },
  { name: 'allPlay', label: 'All-play record', description: 'As if you played everyone, every week' },
  { name: 'form', label: 'Recent form', description: 'Points over the last 3 weeks' },
];

function WeightsForm({ leagueId, rankings }: { leagueId: string; rankings: Rankings }): ReactElement {
  const navigation = useNavigation();
  const [saveWeights, save] = useSaveWeightsMutation();
  const { watch, setValue, reset, handleSubmit } = useForm({
    resolver: zodResolver(rankingWeightsSchema),
    defaultValues: rankings.weights,
  });
  const weights = watch();
  const total = sumWeights(weights);
  const excess = total - WEIGHT_TOTAL;

  const submitWeights = handleSubmit(async validWeights => {
    const { error } = await saveWeights({ leagueId, ...validWeights });
    if (!error) navigation.goBack();
  });

  return (
    <>
      <ScrollContent>
        <Card>
          {METRICS.map(({ name, ...texts }) => (
            <Slider
              key={name}
              {...texts}
              minimum={0}
              maximum={WEIGHT_TOTAL}
              step={WEIGHT_STEP}
              value={weights[name]}
              onChange={value => setValue(name, value)}
            />
          ))}
        </Card>
        {excess === 0 ? (
          <Banner tone="positive" message={`Adds up to ${WEIGHT_TOTAL}.`} />
        ) : (
          <Banner
            tone="negative"
            message={`Adds up to ${total}. ${excess > 0 ? 'Take off' : 'Add'} ${Math.abs(excess)}.`}
          >
            <Button
              size="small"
              variant="secondary"
              label="Balance"
              onPress={() => reset(balanceWeights(weights))}
            />
          </Banner>
        )}
        <WeightsPreview teams={rankings.teams} weights={weights} />
      </ScrollContent>
      <ScreenFooter>
        <ErrorBanner error={save.error} />
        <Button label="Save" isDisabled={excess !== 0} isLoading={save.isLoading} onPress={submitWeights} />
      </ScreenFooter>
    </>
  );
}

export function MetricWeightsScreen({
  route,
}: StaticScreenProps<{ leagueId: string; year: number }>): ReactElement {
  const query = useGetRankingsQuery(route.params);
  return (
    <Screen header={<Header title="Metric weights" subtitle="How power rankings are scored" />}>
      <QueryView query={query}>
        {rankings => <WeightsForm leagueId={route.params.leagueId} rankings={rankings} />}
      </QueryView>
    </Screen>
  );
}
