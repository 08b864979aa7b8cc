import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Action } from './Button';
import type { Tone } from './tokens';

const MOST_AT_ONCE = 3;
const READING_MS = 4000;
const DECIDING_MS = 8000;

interface Options {
  tone?: Tone;
  action?: Action;
}

export interface Toast extends Options {
  message: string;
}

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(gone: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown !== gone) }));
}

/** Shows a passing notice. The same words twice show once. */
export function toast(message: string, options: Options = {}): void {
  const added = { message, ...options };
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.message !== message), added].slice(-MOST_AT_ONCE),
  }));
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => dismissToast(added), options.action ? DECIDING_MS : READING_MS);
}
