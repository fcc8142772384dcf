import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import type { z } from 'zod';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftChanged, EMPTY_DRAFT, selectDraft, type Draft } from '../../store/slices/draftsSlice';
import { useColors, useScheme } from '../../theme/ThemeScope';
import { Touchable } from '../Button/Touchable';
import { AttachmentPreview } from '../Image/AttachmentPreview';
import { usePickImage } from '../Image/usePickImage';
import { AppText, MAX_FONT_SCALE } from '../Text/AppText';
import { Icon } from '../Text/Icon';

interface ComposerProps {
  /** Identifies the draft in the store, where it stays when the screen closes. */
  draftKey: string;
  /** The placeholder and the accessible name. */
  label: string;
  /** The contract's rule for the text. Its message shows while the text breaks it. */
  textSchema: z.ZodType<string>;
  allowsImage?: boolean;
  autoFocus?: boolean;
  /** Receives trimmed text, which is empty only with an image. */
  onSend: (draft: Draft) => void;
  onChangeText?: (text: string) => void;
}

/** The growing text field and send button under a conversation. */
export function Composer({
  draftKey,
  label,
  textSchema,
  allowsImage,
  autoFocus,
  onSend,
  onChangeText,
}: ComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const pickImage = usePickImage();
  const { text, image } = useAppSelector(state => selectDraft(state, draftKey));
  const trimmedText = text.trim();
  const errorMessage = trimmedText && textSchema.safeParse(trimmedText).error?.issues[0]?.message;
  const canSend = Boolean(trimmedText || image) && !errorMessage;

  function changeDraft(change: Partial<Draft>): void {
    dispatch(draftChanged({ draftKey, ...change }));
  }

  function changeText(newText: string): void {
    changeDraft({ text: newText });
    onChangeText?.(newText);
  }

  async function attachImage(): Promise<void> {
    const pickedImage = await pickImage();
    if (pickedImage) changeDraft({ image: pickedImage });
  }

  function sendDraft(): void {
    changeDraft(EMPTY_DRAFT);
    onSend({ text: trimmedText, image });
  }

  return (
    <View className="gap-2 px-4 pb-2 pt-1.5">
      {image && <AttachmentPreview image={image} onRemove={() => changeDraft({ image: null })} />}
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="negative">
          {errorMessage}
        </AppText>
      ) : null}
      <View className="flex-row items-end gap-2">
        {allowsImage && (
          <Touchable
            aria-label="Attach a photo"
            haptic="selection"
            onPress={attachImage}
            className="h-11 w-11 items-center justify-center rounded-full border border-outline bg-card"
          >
            <Icon icon={ImageIcon} />
          </Touchable>
        )}
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          autoFocus={autoFocus}
          onChangeText={changeText}
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.primaryText}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={clsx(
            'max-h-[124px] min-h-11 min-w-0 flex-1 rounded-card border bg-card px-4 py-[11px] font-regular text-[16px] leading-[20px] text-foreground',
            errorMessage ? 'border-negative' : 'border-outlineEmphasis',
          )}
        />
        <Touchable
          aria-label="Send"
          haptic="impact"
          disabled={!canSend}
          onPress={sendDraft}
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full',
            canSend ? 'bg-primary' : 'bg-primaryTint',
          )}
        >
          <Icon icon={ArrowUp} color={canSend ? 'onPrimary' : 'foregroundMuted'} />
        </Touchable>
      </View>
    </View>
  );
}
