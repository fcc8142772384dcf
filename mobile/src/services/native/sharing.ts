import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../deviceServices';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareView(view, text) {
    const url = await captureRef(view, { format: 'png', result: 'data-uri' });
    await Share.open({
      url,
      message: text,
      type: 'image/png',
      filename: 'rafters',
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
