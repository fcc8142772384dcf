import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedCode {
  email: string;
  code: string | undefined;
}

/** Accepts mail on loopback and keeps the sign-in code of each subject. */
export async function startFakeSmtpServer(onCodeReceived?: (receivedCode: ReceivedCode) => void) {
  const receivedCodes: ReceivedCode[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, finish) {
      const { subject } = await PostalMime.parse(await buffer(stream));
      const receivedCode = { email: session.envelope.rcptTo[0].address, code: subject?.match(/\d{6}/)?.[0] };
      receivedCodes.push(receivedCode);
      onCodeReceived?.(receivedCode);
      finish();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    receivedCodes,
    getLatestCode: (email: string) => receivedCodes.findLast(received => received.email === email)?.code,
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
