import { Alert } from 'react-native';

import type { AlertService } from '@app/services/system';

const alerts: AlertService = {
  confirm({ title, message, confirmLabel, cancelLabel, destructive }) {
    return new Promise(resolve => {
      const decline = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: decline },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: decline },
      );
    });
  },
};

export default alerts;
