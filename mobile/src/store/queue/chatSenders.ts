import { CHAT_SEND, type Message } from '@rafters/contracts/chat';
import { uploadImage } from '../api/imagesApi';
import { receiveMessage } from '../chat/chatCache';
import type { WriteSender } from './queue';

export type MessagePayload = Pick<Message, 'body' | 'trade'>;

export const MESSAGE_SENDER: WriteSender<MessagePayload> = {
  kind: 'message',
  sendWrite:
    write =>
    async (dispatch, _getState, { socket }) => {
      const { leagueId, clientId, payload } = write;
      const imageUrl = await dispatch(uploadImage(write));
      const request = { leagueId, clientId, body: payload.body, imageUrl, tradeId: payload.trade?.id };
      dispatch(receiveMessage(await socket.emitEvent(CHAT_SEND, request)));
    },
};

export const CHAT_SENDERS: WriteSender<unknown>[] = [MESSAGE_SENDER];
