import type { Icon } from 'phosphor-react-native';
import { create } from 'zustand';

interface Wording {
  title: string;
  message?: string;
}

interface Confirmation extends Wording {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Choice<Value = unknown> extends Wording {
  options: readonly { value: Value; label: string; icon?: Icon; destructive?: boolean }[];
  /** The current value, when the options are settings and not actions. */
  selected?: Value;
}

interface Questions {
  confirmation?: Confirmation & { answer: (confirmed: boolean) => void };
  choice?: Choice & { open: boolean; answer: (index?: number) => void };
}

export const useQuestions = create<Questions>(() => ({}));

/** Asks before a consequence. A newer question cancels one that is still open. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  useQuestions.getState().confirmation?.answer(false);

  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useQuestions.setState({ confirmation: undefined });
      resolve(confirmed);
    };
    useQuestions.setState({ confirmation: { ...confirmation, answer } });
  });
}

/** Offers a short list, and gives `undefined` when it is dismissed. */
export function choose<const Value>(choice: Choice<Value>): Promise<Value | undefined> {
  useQuestions.getState().choice?.answer();

  return new Promise((resolve) => {
    const answer = (index?: number): void => {
      // The options stay, so that the sheet isn't empty while it slides away.
      useQuestions.setState({ choice: { ...choice, open: false, answer } });
      resolve(index === undefined ? undefined : choice.options[index]?.value);
    };
    useQuestions.setState({ choice: { ...choice, open: true, answer } });
  });
}
