import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { DARK_COLORS } from '../../theme/colors';
import { getColorIndexByName, getManagerColor } from '../../theme/managerColors';
import { getInitials } from '../../utils/formatText';
import { GradientFill } from '../Artwork/GradientFill';
import { useImageUri } from '../Image/useImageUri';
import { AppText } from '../Text/AppText';

const SHADE_COLORS = [DARK_COLORS.background, DARK_COLORS.background] as const;
const SHADE_OPACITIES = [0, 0.45] as const;

/** A manager, team, league or user. Without `colorIndex`, the name decides the colour. */
export interface AvatarSubject {
  name: string;
  avatarUrl: string | null;
  colorIndex?: number;
  isSupporter?: boolean;
}

/** Initials on the subject's colour, replaced by the subject's picture once it has loaded. */
export function Avatar({ subject, size = 36 }: { subject: AvatarSubject; size?: number }): ReactElement {
  const { name, avatarUrl, colorIndex = getColorIndexByName(name) } = subject;
  const uri = useImageUri(avatarUrl);
  const borderRadius = size * 0.3;
  const [loadedUrl, setLoadedUrl] = useState<string>();

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: getManagerColor(colorIndex),
      }}
    >
      <GradientFill colors={SHADE_COLORS} opacities={SHADE_OPACITIES} />
      {loadedUrl !== avatarUrl && (
        <AppText
          variant="figure"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.56 }}
        >
          {getInitials(name)}
        </AppText>
      )}
      {avatarUrl ? (
        <Image source={{ uri }} onLoad={() => setLoadedUrl(avatarUrl)} className="absolute inset-0" />
      ) : null}
      {subject.isSupporter && (
        <View
          testID="supporter-ring"
          className="absolute inset-0 border-highlight"
          style={{ borderRadius, borderWidth: Math.max(2, size * 0.05) }}
        />
      )}
    </View>
  );
}
