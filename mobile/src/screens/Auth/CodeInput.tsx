import { SIGN_IN_CODE_LENGTH } from '@rafters/contracts/auth';
import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { useScheme } from '../../theme/ThemeScope';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One text input over six boxes, so that paste, autofill and deleting work as in any field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  function getBorderClass(index: number): string {
    if (hasError) return 'border-negative';
    return index === code.length ? 'border-primaryText' : 'border-outlineEmphasis';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(SIGN_IN_CODE_LENGTH).map(index => (
          <View
            key={index}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-control border bg-card',
              getBorderClass(index),
            )}
          >
            <AppText variant="figureLarge">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* iOS ignores touches on a view with an opacity of 0.01 or less. */}
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={useScheme()}
        autoFocus
        caretHidden
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
