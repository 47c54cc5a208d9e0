import { queries } from '@pos/core';
import { unsentOnDevice } from '@pos/sync';
import { router } from 'expo-router';
import useSWR from 'swr';
import { deviceStore, useQuery, useShop, useTask, useWorkplace } from '@/data';
import { useText } from '@/i18n';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui';

/** For an administrator: flags that wait, and queues that other people left on this device. */
export function ReviewNotices() {
  const t = useText(reviewText);
  const [shop, task, { session, membership }] = [useShop(), useTask(), useWorkplace()];
  const openCount = useQuery(queries.listReviewFlags, {}).data?.openCount ?? 0;
  const { data: queues = [], mutate } = useSWR('queues on this device', () => deviceStore().then(unsentOnDevice));
  const others = queues.filter(({ businessId, userId }) => businessId === membership.id && userId !== session.user.id);
  return (
    <>
      {others.map(({ userId, count, authorName = t.someone }) => (
        <Notice
          key={userId}
          tone="warning"
          icon="cloud-upload-outline"
          message={t.othersQueue(count, authorName)}
          action={{
            label: t.send,
            loading: task.isRunning,
            onPress: () => task.run(() => shop.sendQueueOf(userId).finally(mutate)),
          }}
        />
      ))}
      {task.error && <Notice tone="error" message={task.error} />}
      {openCount > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          message={t.waiting(openCount)}
          action={{ label: t.open, onPress: () => router.push('/review') }}
        />
      )}
    </>
  );
}
