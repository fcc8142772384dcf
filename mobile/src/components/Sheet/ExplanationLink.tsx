import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';
import { Sheet } from './Sheet';

export interface Explanation {
  term: string;
  text: string;
}

interface ExplanationLinkProps {
  /** The link's text and the sheet's title. */
  title: string;
  explanations: Explanation[];
  /** Shown in the sheet, after the explanations. */
  children?: ReactNode;
}

/** A quiet link beside some figures, which opens a sheet that explains them. */
export function ExplanationLink({ title, explanations, children }: ExplanationLinkProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center justify-center gap-1.5"
      >
        <Icon icon={Info} size={15} color="foregroundSecondary" />
        <AppText variant="caption" color="foregroundSecondary" className="shrink">
          {title}
        </AppText>
      </Touchable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {explanations.map(({ term, text }) => (
          <View key={term} className="gap-1">
            <AppText variant="label" color="highlightText">
              {term}
            </AppText>
            <AppText color="foregroundSecondary">{text}</AppText>
          </View>
        ))}
        {children}
      </Sheet>
    </>
  );
}
