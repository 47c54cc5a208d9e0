import { StyleSheet, View } from 'react-native';
import { Amount, Icon, sizes, spacing, useAppTheme } from '@/ui';

export function StepNumber({
  number,
  isCurrent,
  isTicked,
}: {
  number: number;
  isCurrent: boolean;
  isTicked?: boolean;
}) {
  const { colors } = useAppTheme();
  const fill = isTicked ? colors.successContainer : isCurrent ? colors.primary : colors.surfaceVariant;
  return (
    <View style={[styles.square, { backgroundColor: fill }]}>
      {isTicked ? (
        <Icon name="check" size={20} color="success" />
      ) : (
        <Amount variant="strong" color={isCurrent ? 'onPrimary' : 'onSurfaceVariant'}>
          {number}
        </Amount>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
});
