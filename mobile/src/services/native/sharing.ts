import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../deviceServices';
import { createJsonDataUrl } from './jsonDataUrl';

const FILE_OPTIONS = { useInternalStorage: true, failOnCancel: false };

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareView(view, text) {
    const url = await captureRef(view, { format: 'png', result: 'data-uri' });
    // Only Android appends the extension to `filename`.
    const filename = Platform.OS === 'android' ? 'rafters' : 'rafters.png';
    await Share.open({ url, filename, message: text, type: 'image/png', ...FILE_OPTIONS });
  },
  async shareJsonFile(fileName, content) {
    // Both platforms use `filenames` unchanged.
    const urls = [createJsonDataUrl(content)];
    await Share.open({ urls, filenames: [fileName], type: 'application/json', ...FILE_OPTIONS });
  },
};
