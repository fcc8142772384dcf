import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Artwork/Logo';
import { Button } from '../../components/Button/Button';
import { DisplayNameForm } from '../../components/Input/DisplayNameForm';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session';

export function DisplayNameScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <ScrollContent>
        <View className="items-center gap-2 py-6">
          <Logo size={72} />
          <AppText role="heading" variant="title" className="text-center">
            Welcome to Rafters
          </AppText>
          <AppText color="foregroundSecondary" className="text-center">
            What does your league call you?
          </AppText>
        </View>
        <DisplayNameForm submitLabel="Continue" />
        <Button variant="plain" label="Use another account" onPress={() => dispatch(signOut())} />
      </ScrollContent>
    </Screen>
  );
}
