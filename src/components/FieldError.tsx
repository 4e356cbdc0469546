import type { ReactNode } from 'react';

import { useAnnouncement } from '@/utils/useAnnouncement';

import { IconLabel } from './IconLabel';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? <IconLabel icon="alert-circle" label={message} color="error" /> : null;
}
