import type { Language } from '@/i18n/languages';
import type { PushPayload } from '@/services/notificationPayloads';
import type { PushService, Unsubscribe } from '@/services/types';
import { upsertBy } from '@/utils/collections';

import { FakeTapSource } from './FakeTapSource';

export class FakePushService extends FakeTapSource<PushPayload> implements PushService {
  installId: string | null = null;
  /** Null makes the registration fail. */
  token: string | null = 'token-1';
  subscriptions: { brandId: string; language: Language; token: string | null }[] = [];
  private tokenHandler: ((token: string) => void) | null = null;

  async register(installId: string): Promise<string> {
    this.installId = installId;
    if (this.token === null) throw new Error('The fake has no push token');
    // The real library also reports the token to its listeners on every request.
    this.tokenHandler?.(this.token);
    return this.token;
  }

  async subscribe(brandId: string, language: Language): Promise<void> {
    const subscription = { brandId, language, token: this.token };
    this.subscriptions = upsertBy(this.subscriptions, subscription, 'brandId');
  }

  async unsubscribe(brandId: string): Promise<void> {
    this.subscriptions = this.subscriptions.filter((item) => item.brandId !== brandId);
  }

  onTokenChange(handler: (token: string) => void): Unsubscribe {
    this.tokenHandler = handler;
    return () => {
      this.tokenHandler = null;
    };
  }

  rotateToken(token: string): void {
    this.token = token;
    this.tokenHandler?.(token);
  }
}
