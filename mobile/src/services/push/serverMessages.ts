import { subscribeToEvents } from '@/api/eventFeed';
import { createPushRegistration, type OrderEvent } from '@/api/generated';
import { useSignInState } from '@/store/signInState';
import type { PushService } from './pushService';

/** With no push vendor, messages come from the same event cursor that updates the screens. */
export const serverMessages: Pick<PushService, 'register' | 'onMessage'> = {
  register: (token) => createPushRegistration({ token }),

  onMessage(handler) {
    let events: OrderEvent[] = [];
    const unsubscribeFromEvents = subscribeToEvents(({ items, latest_sequence }) => {
      events.push(...items);
      // The pages of one catch-up make one message.
      if (events.at(-1)?.sequence !== latest_sequence) return;
      handler({ events });
      events = [];
    });
    const unsubscribeFromSignIn = useSignInState.subscribe(({ account }) => {
      if (!account) events = [];
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromSignIn();
    };
  },
};
