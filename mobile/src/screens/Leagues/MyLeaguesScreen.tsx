import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Artwork/Logo';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { QueryView } from '../../components/Feedback/QueryView';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonCards } from '../../components/Skeleton/Skeleton';
import { AppText } from '../../components/Text/AppText';
import { useListLeaguesQuery } from '../../store/api/leaguesApi';
import { NotificationsButton } from '../Notifications/NotificationsButton';
import { LeagueListItem } from './LeagueListItem';
import { NoLeagues } from './NoLeagues';

export function MyLeaguesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useListLeaguesQuery();
  const refreshControl = useRefreshControl(query);

  const header = (
    <View className="flex-row items-center gap-2.5 px-4 pb-1 pt-2">
      <Logo size={36} />
      <AppText role="heading" variant="title" numberOfLines={1} className="flex-1">
        My Leagues
      </AppText>
      <NotificationsButton />
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings', {})} />
    </View>
  );
  const footer = (
    <>
      <Button label="Link league" icon={Link} onPress={() => navigation.navigate('LinkLeague')} />
      <Button
        label="Join with invite code"
        variant="secondary"
        onPress={() => navigation.navigate('JoinLeague', {})}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query} skeleton={<SkeletonCards cardCount={2} />}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 && <NoLeagues />}
            {items.map((league, index) => (
              <LeagueListItem key={league.id} league={league} isFeatured={index === 0} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
