import { zodResolver } from '@hookform/resolvers/zod';
import { messageBodySchema } from '@rafters/contracts/chat';
import type { TradeSummary } from '@rafters/contracts/trades';
import { describeTrade } from '@rafters/contracts/tradeText';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { FormTextField } from '../../components/Input/FormTextField';
import { Sheet } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MESSAGE_SENDER } from '../../store/queue/chatSenders';
import { enqueueWrite } from '../../store/queue/queue';
import { selectIsOffline } from '../../store/slices/networkSlice';
import { toastShown } from '../../store/slices/toastSlice';

const shareFormSchema = z.object({ body: messageBodySchema });

/** A header button that sends `trade` to the league's chat as a card, with an optional message. */
export function ShareToChatButton({
  leagueId,
  trade,
}: {
  leagueId: string;
  trade: TradeSummary;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(shareFormSchema), defaultValues: { body: '' } });

  const shareTrade = form.handleSubmit(({ body }) => {
    void dispatch(enqueueWrite(MESSAGE_SENDER, leagueId, { body, trade }));
    const message = isOffline ? "It goes to the chat when you're back online" : 'Shared to the chat';
    dispatch(toastShown({ tone: 'positive', message }));
    setIsOpen(false);
    form.reset();
  });

  return (
    <>
      <IconButton icon={MessageCircle} label="Share to chat" onPress={() => setIsOpen(true)} />
      <Sheet title="Share to the league chat" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText color="foregroundSecondary">{describeTrade(trade)}</AppText>
        <FormTextField control={form.control} name="body" label="Add a message (optional)" multiline />
        <Button label="Send to chat" isDisabled={!isOpen} onPress={shareTrade} />
      </Sheet>
    </>
  );
}
