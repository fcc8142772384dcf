import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarSubject } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { usePickImage } from '../../components/Image/usePickImage';
import { useServices } from '../../services/servicesContext';
import { useSetAvatarMutation } from '../../store/api/accountApi';

export function ProfilePictureEditor({ subject }: { subject: AvatarSubject }): ReactElement {
  const { imagePicker } = useServices();
  const pickImage = usePickImage();
  const [setAvatar, { error, isLoading }] = useSetAvatarMutation();

  async function choosePicture(): Promise<void> {
    const image = await pickImage();
    if (image) await setAvatar(await imagePicker.createUploadBody(image));
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar subject={subject} size={72} />
        <Button
          size="small"
          variant="secondary"
          label="Choose photo"
          isLoading={isLoading}
          onPress={choosePicture}
        />
        {subject.avatarUrl !== null && !isLoading && (
          <Button size="small" variant="plain" label="Remove" onPress={() => setAvatar(null)} />
        )}
      </View>
      <ErrorBanner error={error} />
    </>
  );
}
