import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { DisplayNameForm } from '../../components/Input/DisplayNameForm';
import { SummaryCard } from '../../components/Layout/Card';
import { Sheet } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { useGetProfileQuery } from '../../store/api/accountApi';
import { useAppSelector } from '../../store/hooks';
import { ProfilePictureEditor } from './ProfilePictureEditor';

export function ProfileCard(): ReactElement | null {
  useGetProfileQuery();
  const user = useAppSelector(state => state.session.user);
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;
  const subject = { name: user.displayName ?? '', avatarUrl: user.avatarUrl };

  return (
    <>
      <Touchable aria-label="Edit profile" onPress={() => setIsEditing(true)}>
        <SummaryCard className="flex-row items-center">
          <Avatar subject={subject} size={56} />
          <View className="flex-1">
            <AppText variant="heading" numberOfLines={1}>
              {user.displayName}
            </AppText>
            <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
              {user.email}
            </AppText>
          </View>
          <Icon icon={Pencil} color="primaryText" />
        </SummaryCard>
      </Touchable>
      <Sheet title="Your profile" isOpen={isEditing} onClose={() => setIsEditing(false)}>
        <ProfilePictureEditor subject={subject} />
        <DisplayNameForm submitLabel="Save" onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
