// These tests cover rendering only: listeners read fixtures, and writes are discarded.
jest.mock('../../src/sync/listen', () => jest.requireActual('./listenToFixtures'));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('firebase/functions', () => ({}));
jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  serverTimestamp: jest.fn(),
  getDocFromServer: async () => undefined,
  setDoc: async () => undefined,
  updateDoc: async () => undefined,
  runTransaction: () => new Promise(() => {}),
}));
