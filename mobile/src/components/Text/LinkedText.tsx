import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Linking, Text } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';
import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';
import { AppText, type AppTextProps } from './AppText';

/** Other schemes could start an action in another app. */
const TAPPABLE_SCHEME = /^(https?|mailto):/i;

interface LinkedTextProps extends AppTextProps {
  linkColor?: ColorToken;
  children: string;
}

/** Text that a member wrote, with tappable web and e-mail addresses. */
export function LinkedText({ linkColor = 'primaryText', children, ...props }: LinkedTextProps): ReactElement {
  const dispatch = useAppDispatch();
  const colors = useColors();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      dispatch(toastShown({ tone: 'negative', message: "We couldn't open that link." })),
    );
  }

  return (
    <AppText {...props}>
      {tokenize(children).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !TAPPABLE_SCHEME.test(url)) return token.toString();
        return (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            className="underline"
            style={{ color: colors[linkColor] }}
          >
            {token.toString()}
          </Text>
        );
      })}
    </AppText>
  );
}
