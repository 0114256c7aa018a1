const unboxed = () => ({
  storage: new Map(),
  secureStore: new Map(),
  isOnline: true,
  /** Answers whether a row can be stored. */
  hasRoomFor: () => true,
  forcesRtl: false,
  reloads: 0,
  notifications: { userAllows: true, isGranted: false, questions: 0, channels: new Set(), pending: [] },
  printer: { userCancels: false, dialogs: 0, pdfs: new Map(), printed: [] },
  shared: [],
});

/** What outlasts the app's process. It is global because a restart loads every module afresh. */
export const phone = (globalThis.phone ??= { ...unboxed(), processId: 1, onReload: () => undefined });

export function resetPhone() {
  Object.assign(phone, unboxed());
}

const { processId } = phone;

export const isAlive = () => phone.processId === processId;

/** An asynchronous native call. A process that was killed gets no answer and changes nothing. */
export function nativeCall(work) {
  return jest.fn(async (...args) => (isAlive() ? work(...args) : new Promise(() => undefined)));
}
