import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';

import type { ReminderStatus } from '../hooks/useReminderStatus';

export function ReminderBanner({ status }: { status: ReminderStatus }): ReactNode {
  return status.hasProblem ? (
    <Banner icon="notifications-off-outline" title={status.label} action={status.action} />
  ) : (
    <Banner icon="notifications" tone="success" title={status.label} />
  );
}
