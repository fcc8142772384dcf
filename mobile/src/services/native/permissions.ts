import { requestNotifications } from 'react-native-permissions';
import type { Permissions } from '../deviceServices';

export const nativePermissions: Permissions = {
  async requestNotifications() {
    await requestNotifications(['alert', 'badge', 'sound']);
  },
};
