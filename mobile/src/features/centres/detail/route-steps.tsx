import type { RouteResponse } from '@dove-va/contract/src/route';
import { StyleSheet, View } from 'react-native';
import { useLocale, useMessages } from '../../../i18n/language-context';
import { screenStyles } from '../../../navigation/screen';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { formatStepDistance } from '../format-measures';
import { detailMessages } from './detail-messages';

export function RouteSteps({ steps }: Pick<RouteResponse, 'steps'>) {
  const messages = useMessages(detailMessages);
  const locale = useLocale();
  return (
    <Card role="list" aria-label={messages.steps}>
      {steps.map(({ text, distanceM }, index) => (
        <View key={index} role="listitem" accessible style={styles.step}>
          <Text variant="bodyStrong" colour="accent" style={styles.number}>
            {index + 1}
          </Text>
          <View style={screenStyles.fill}>
            <Text>{text}</Text>
            {distanceM > 0 && (
              <Text variant="caption" colour="textMuted">
                {formatStepDistance(distanceM, locale)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.xl },
});
