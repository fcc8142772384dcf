import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { FindLeagueForm } from './FindLeagueForm';

export function LinkLeagueScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Link league" subtitle="Step 1 of 3" />}>
      <FindLeagueForm
        question="Where does your league play?"
        onFound={result => navigation.navigate('ChooseLeague', result)}
      />
    </Screen>
  );
}
