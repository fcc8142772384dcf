import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/servicesContext';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { ThemeScope } from '../../theme/ThemeScope';
import { Glow } from '../Artwork/Glow';
import { Logo } from '../Artwork/Logo';
import { Button } from '../Button/Button';
import { Banner } from '../Feedback/Banner';
import { Sheet, type SheetControl } from '../Sheet/Sheet';
import { AppText } from '../Text/AppText';

export interface ShareContent {
  leagueId: string;
  /** The sheet's title, such as "Share trade". */
  title: string;
  /** The text that accompanies the image. */
  caption: string;
  /** The card. It is drawn in the dark theme and ignores touches. */
  children: ReactNode;
}

/** Previews a card under the app's and the league's name, and shares that preview as an image. */
export function ShareSheet({
  leagueId,
  caption,
  children,
  ...sheetProps
}: ShareContent & SheetControl): ReactElement {
  const { sharing } = useServices();
  const league = useCachedLeague(leagueId);
  const imageRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareImage(): Promise<void> {
    if (!imageRef.current) return;
    setStatus('sharing');
    try {
      await sharing.shareView(imageRef.current, caption);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <Banner tone="negative" message="The image couldn't be shared. Try again." />}
      <Button label="Share image" icon={Share} isLoading={status === 'sharing'} onPress={shareImage} />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer} onHidden={() => setStatus('idle')}>
      <ThemeScope scheme="dark" className="overflow-hidden rounded-card border border-outlineEmphasis">
        {/* Android can capture only a view that is not collapsed into its parent. */}
        <View ref={imageRef} collapsable={false} pointerEvents="none" className="gap-3 bg-background p-3">
          <Glow centerX={0.85} centerY={0} radiusX={1} radiusY={0.5} opacity={0.35} />
          {children}
          <View className="flex-row items-center gap-1.5 px-1">
            <Logo size={24} />
            <AppText variant="figureSmall" className="tracking-[1.5px]">
              RAFTERS
            </AppText>
            <AppText
              variant="caption"
              color="foregroundSecondary"
              numberOfLines={1}
              className="flex-1 text-right"
            >
              {league?.name}
            </AppText>
          </View>
        </View>
      </ThemeScope>
    </Sheet>
  );
}
