import { router } from 'expo-router';
import { useText } from '@/i18n';
import { repricingText } from '@/i18n/repricing';
import { ToolButton } from '@/ui';

export function RepriceButton({ categoryId }: { categoryId?: string | undefined }) {
  const action = {
    icon: 'percent-outline',
    label: useText(repricingText).title,
    onPress: () => router.push({ pathname: '/products/reprice', params: categoryId ? { categoryId } : {} }),
  } as const;
  return <ToolButton {...action} />;
}
