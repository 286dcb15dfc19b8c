import { useEffect, useEffectEvent } from 'react';
import { Alert } from 'react-native';
import type { ConfirmDialogProps } from './confirm-dialog-props';

export function ConfirmDialog(props: ConfirmDialogProps) {
  const showAlert = useEffectEvent(() => {
    Alert.alert(
      props.title,
      props.message,
      [
        { text: props.cancelLabel, style: 'cancel', onPress: props.onCancel },
        { text: props.confirmLabel, style: 'destructive', onPress: props.onConfirm },
      ],
      { cancelable: true, onDismiss: props.onCancel },
    );
  });
  useEffect(() => showAlert(), []);
  return null;
}
