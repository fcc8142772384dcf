import type { League } from '@rafters/contracts/leagues';
import type { Moment } from '@rafters/contracts/vault';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { ShareButton } from '../../../components/Share/ShareButton';
import { MomentCard } from './MomentCard';

/** Moments have photos and share the tab's scroll view, so they are rendered in batches. */
const BATCH_SIZE = 10;

export function MomentsSection({ league, moments }: { league: League; moments: Moment[] }): ReactElement {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  const isCommissioner = league.role === 'commissioner';
  const openEditor = (moment?: Moment): void =>
    navigation.navigate('MomentEditor', { leagueId: league.id, moment });
  const addAction = { label: 'Add a moment', icon: Plus, onPress: () => openEditor() };

  if (moments.length === 0) {
    return (
      <EmptyState
        icon={Sparkles}
        title="No moments yet"
        message={
          isCommissioner
            ? 'The Monday night miracle, the last-place punishment: keep the stories that your league retells.'
            : 'Your commissioner keeps the stories that your league retells here. Nominate one in the chat.'
        }
        action={isCommissioner ? addAction : undefined}
      />
    );
  }

  return (
    <>
      {isCommissioner && <Button variant="secondary" {...addAction} />}
      {moments.slice(0, visibleCount).map(moment => (
        <MomentCard key={moment.id} moment={moment}>
          {isCommissioner && (
            <IconButton icon={Pencil} label={`Edit ${moment.title}`} onPress={() => openEditor(moment)} />
          )}
          <ShareButton leagueId={league.id} title="Share moment" caption={`${moment.title} (${moment.year})`}>
            <MomentCard moment={moment} />
          </ShareButton>
        </MomentCard>
      ))}
      {moments.length > visibleCount && (
        <Button
          variant="plain"
          label="Show older moments"
          onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
        />
      )}
    </>
  );
}
