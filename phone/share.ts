import Share from 'react-native-share';
import type { SharePort } from '../src/ports/share';
import { toFileUrl } from './fileUrls';

export const phoneShare: SharePort = {
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },
  async shareFile({ path, mimeType }) {
    await Share.open({ url: toFileUrl(path), type: mimeType, failOnCancel: false });
  },
};
