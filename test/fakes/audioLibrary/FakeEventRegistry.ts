type Handler = (payload: object) => void;

/** The subscription id with which the library clears a node's callback. */
export const NO_SUBSCRIPTION = '0';

/** AudioEventHandlerRegistry.cpp. */
export class FakeEventRegistry {
  readonly handlers = new Map<string, { eventName: string; handler: Handler }>();
  private nextId = 1;

  addAudioEventListener(eventName: string, handler: Handler) {
    const id = String(this.nextId++);
    this.handlers.set(id, { eventName, handler });
    return id;
  }

  removeAudioEventListener(_eventName: string, id: string) {
    this.handlers.delete(id);
  }

  /** EventCaller.hpp: assigning a callback id unregisters the previous handler. */
  replaceSubscription(previousId: string, nextId: string) {
    this.handlers.delete(previousId);
    return nextId;
  }

  dispatchEvent(id: string, payload: object = {}) {
    this.handlers.get(id)?.handler(payload);
  }

  broadcastEvent(eventName: string, payload: object = {}) {
    for (const entry of [...this.handlers.values()]) {
      if (entry.eventName === eventName) entry.handler(payload);
    }
  }
}
