import type { Unsubscribe } from '@/services/types';

/** Emits notification taps. A tap without a listener waits for one, like the tap that starts the app. */
export class FakeTapSource<Payload> {
  private handler: ((payload: Payload) => void) | null = null;
  private launchPayload: Payload | null = null;

  emitOpen(payload: Payload): void {
    if (this.handler) this.handler(payload);
    else this.launchPayload = payload;
  }

  onOpen(handler: (payload: Payload) => void): Unsubscribe {
    this.handler = handler;
    if (this.launchPayload) handler(this.launchPayload);
    this.launchPayload = null;
    return () => {
      this.handler = null;
    };
  }
}
