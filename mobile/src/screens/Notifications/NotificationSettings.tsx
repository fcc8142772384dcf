import { PUSH_CATEGORIES } from '@rafters/contracts/notifications';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { ListCard } from '../../components/Layout/Card';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useGetPushPrefQuery, useUpdatePushPrefMutation } from '../../store/api/notificationsApi';
import { useResultToast } from '../../store/useResultToast';
import { useColors } from '../../theme/ThemeScope';
import { CATEGORY_APPEARANCES } from './pushCategories';

export function NotificationSettings(): ReactElement {
  const colors = useColors();
  const { data: pushPref, isError, isFetching, refetch } = useGetPushPrefQuery();
  const [updatePushPref] = useUpdatePushPrefMutation();
  const showResult = useResultToast();

  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      {isError && !pushPref ? (
        <Banner message="Your notification settings didn't load.">
          <Button size="small" label="Try again" isLoading={isFetching} onPress={refetch} />
        </Banner>
      ) : (
        <ListCard>
          {PUSH_CATEGORIES.map(category => (
            <SettingsRow key={category} {...CATEGORY_APPEARANCES[category]}>
              {pushPref ? (
                <Switch
                  aria-label={`${CATEGORY_APPEARANCES[category].label} notifications`}
                  value={pushPref[category]}
                  onValueChange={isEnabled => void showResult(updatePushPref({ [category]: isEnabled }))}
                  trackColor={{ true: colors.primary, false: colors.outlineEmphasis }}
                  thumbColor={colors.onPrimary}
                  ios_backgroundColor={colors.outlineEmphasis}
                />
              ) : (
                <SkeletonBlock className="h-7 w-12" />
              )}
            </SettingsRow>
          ))}
        </ListCard>
      )}
    </>
  );
}
