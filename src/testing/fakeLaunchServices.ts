import type { AppNotification } from "../services/PushGateway";

/** Like the system at a cold start, keeps a value that is emitted before anyone subscribes. */
function createLaunchEmitter<Value>() {
  const pendingValues: Value[] = [];
  let listener: ((value: Value) => void) | undefined;
  return {
    emit: (value: Value) =>
      listener ? listener(value) : void pendingValues.push(value),
    subscribe(newListener: (value: Value) => void) {
      listener = newListener;
      pendingValues.splice(0).forEach((value) => newListener(value));
      return () => {
        listener = undefined;
      };
    },
  };
}

export function createFakePushGateway() {
  const notifications = new Map<string, AppNotification>();
  const messages = createLaunchEmitter<AppNotification>();
  const taps = createLaunchEmitter<string>();
  return {
    getToken: async () => ({ platform: "ios", token: "push-token" }),
    register: jest.fn(async () => undefined),
    unregister: async () => notifications.clear(),
    onMessage: messages.subscribe,
    onOpen: taps.subscribe,
    setCategoryName: jest.fn(async () => undefined),
    showNotification: async (notification) =>
      void notifications.set(notification.path, notification),
    dismissNotification: async (path) => void notifications.delete(path),
    setBadgeCount: jest.fn(async () => undefined),
    getNotifications: () => [...notifications.values()],
    receivePush: messages.emit,
    tapNotification: taps.emit,
  };
}

export function createFakeQuickActions() {
  const { emit, subscribe } = createLaunchEmitter<string>();
  return {
    setActions: jest.fn(async () => undefined),
    subscribe,
    selectAction: emit,
  };
}
