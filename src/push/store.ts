import { create } from 'zustand';
import type { Permission } from './NotificationSystem';
import { system } from './system';

interface PushState {
  hasGateway?: boolean;
  permission?: Permission;
  /** The thread that a tapped push asks for, until the navigator is there to open it. */
  tappedId?: string;
}

export const usePush = create<PushState>(() => ({}));

export async function checkPermission({ ask }: { ask: boolean }): Promise<void> {
  const permission = await system.permission();
  usePush.setState({ permission });
  if (ask && permission === 'undetermined') usePush.setState({ permission: await system.ask() });
}
