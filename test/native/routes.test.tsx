import { readdirSync } from 'node:fs';
import { setBadgeCountAsync } from 'expo-notifications';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { CHANNELS } from '../../domain/fields';
import { startApp } from '../../src/startApp';
import { signOut } from '../../src/sync/account';
import type { FirebaseServices } from '../../src/sync/services';
import { ids, activeConversation } from './records';

// Expo Router's testing library installs Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

const ROUTES: [file: string, url: string, expectedText: string | RegExp][] = [
  ['(tabs)/index', '/', 'Lena'],
  ['(tabs)/history', '/history', 'Ines'],
  ['(tabs)/library', '/library', 'How can I help?'],
  ['(tabs)/me', '/me', 'Sign out'],
  ['+not-found', '/nowhere', /inbox/i],
  ['channels/index', '/channels', 'WeChat'],
  ...CHANNELS.map((channel): (typeof ROUTES)[number] => [
    'channels/[channel]',
    `/channels/${channel}`,
    'Copy',
  ]),
  ['conversation/[id]', `/conversation/${activeConversation.id}`, 'It left today.'],
  ['customer/[id]', `/customer/${activeConversation.customerId}`, 'open-id'],
  ['import', '/import', /CSV/],
  ['knowledge/[id]', `/knowledge/${ids.knowledge}`, 'Edit entry'],
  ['live', '/live', 'Alice'],
  ['owed', '/owed', 'Ines'],
  ['password', '/password', 'Save new password'],
  ['phrase/[id]', `/phrase/${ids.phrase}`, 'Edit phrase'],
  ['reports', '/reports', 'Median wait'],
  ['search', '/search', /Search/],
  ['settings', '/settings', /Business hours/i],
  ['tags', '/tags', 'Refund'],
  ['team/[id]', `/team/${ids.colleague}`, /agent@shop.example/],
  ['team/activity', '/team/activity', /Alice/],
  ['team/index', '/team', 'Alice'],
  ['team/invite', '/team/invite', 'Send invitation'],
];

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(50));

/** The test renderer computes no layout, and some screens wait for their width. */
function emitLayoutEvents() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 844 } };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent });
  }
}

async function renderUrl(initialUrl: string) {
  renderRouter('./app', { initialUrl });
  await flushUpdates();
  emitLayoutEvents();
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

beforeAll(async () => {
  jest.useFakeTimers();
  const claims = { workspaceId: ids.workspace, agentId: ids.me, role: 'supervisor' };
  const auth = {
    currentUser: {
      getIdTokenResult: async () => ({ claims }),
      getIdToken: () => new Promise(() => {}),
    },
    authStateReady: async () => undefined,
    signOut: async () => undefined,
  };
  startApp({ firebase: { auth, functionsUrl: 'http://127.0.0.1' } as unknown as FirebaseServices });
  await jest.advanceTimersByTimeAsync(1000);
});

it('has a case for every route', () => {
  const files = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(new Set(ROUTES.map(([file]) => file))).toEqual(new Set(files));
});

it.each(ROUTES)('renders %s', async (_file, url, expectedText) => {
  await renderUrl(url);
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

it('keeps the icon’s badge at the unread count', () => {
  expect(setBadgeCountAsync).toHaveBeenLastCalledWith(1);
});

it('inserts a phrase from its sheet, and sends it', async () => {
  await renderUrl(`/conversation/${activeConversation.id}`);
  await pressButton('Canned phrases');
  await pressButton(/How can I help/);
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('How can I help?');

  await pressButton('Send');
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
  expect(screen.getByText(/Sending/)).toBeOnTheScreen();
});

it('lists colleagues in the transfer sheet', async () => {
  await renderUrl(`/conversation/${activeConversation.id}`);
  await pressButton('Transfer');
  expect(screen.getByText('Alice')).toBeOnTheScreen();
});

it('renders the sign-in form once signed out', async () => {
  await renderUrl('/');
  await act(signOut);
  expect(screen.getByLabelText('Workspace code')).toBeOnTheScreen();
});
