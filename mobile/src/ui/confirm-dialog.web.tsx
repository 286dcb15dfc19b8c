import { Modal, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Card } from './card';
import type { ConfirmDialogProps } from './confirm-dialog-props';
import { Heading, Text } from './text';
import { spacing, useColours } from './theme';

/** react-native-web does not implement `Alert.alert`. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <View style={[styles.scrim, { backgroundColor: useColours().scrim }]}>
        <Card style={styles.dialog}>
          <Heading>{props.title}</Heading>
          <Text>{props.message}</Text>
          <Button variant="secondary" label={props.cancelLabel} onPress={props.onCancel} />
          <Button label={props.confirmLabel} onPress={props.onConfirm} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 380, padding: spacing.xl },
});
