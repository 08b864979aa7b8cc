import { router, type Href } from 'expo-router';
import { create } from 'zustand';
import { isWide } from '../ui/layout';
import { sectionOf, type Tab } from './tabs';

export const CONVERSATION_ROUTE = 'conversation/[id]';
/** From this width on, the customer's details fit beside the thread. */
export const CUSTOMER_PANEL_FROM = 1180;

/** A screen opened from a tab: over it on a phone, beside it in a wide window. */
interface Detail {
  name: string;
  id?: string;
}

export const useDetails = create<{ tab: Tab; details: Detail[]; customerPanel: boolean }>(() => ({
  tab: 'index',
  details: [],
  customerPanel: true,
}));

export function detailOf({ name, params }: { name: string; params?: { id?: string } }): Detail {
  return { name, id: params?.id };
}

/** The id of the open thread or entry, so that its list can mark the row. */
export function useOpenDetailId(): string | undefined {
  return useDetails(({ details }) => details.at(-1)?.id);
}

export function getOpenDetailId(): string | undefined {
  return useDetails.getState().details.at(-1)?.id;
}

/** The first path segment of the screen that a tab has open, so that a menu can mark its row. */
export function useOpenSection(): string {
  return useDetails(({ details }) => sectionOf(details[0]?.name));
}

/** Opens a screen from a list. In a wide window it takes the place of the one that was open. */
export function openDetail(href: Href): void {
  const depth = useDetails.getState().details.length;
  if (!isWide() || depth === 0) return router.navigate(href);

  if (depth > 1) router.dismiss(depth - 1);
  router.replace(href);
}

/** One thread replaces another, so that Back always leads to where the agent came from. */
export function openConversation(id: string, { message }: { message?: string } = {}): void {
  if (useDetails.getState().details.at(-1)?.name === CONVERSATION_ROUTE) {
    router.setParams({ id, message });
  } else {
    const params = message ? { id, message } : { id };
    router.navigate({ pathname: `/${CONVERSATION_ROUTE}`, params });
  }
}

export function showCustomer(id: string): void {
  if (isWide(CUSTOMER_PANEL_FROM)) {
    useDetails.setState(({ customerPanel }) => ({ customerPanel: !customerPanel }));
  } else {
    router.navigate({ pathname: '/customer/[id]', params: { id } });
  }
}

export function closeDetail(): void {
  if (router.canDismiss()) router.dismissAll();
}

export function goBack(): void {
  if (router.canDismiss()) router.dismiss();
}
