import { useLayoutEffect } from 'react';
import { usePaneVisible } from '../navigation';
import type { FieldKeys, PlatformProps } from './platformField';

/** Safari ends a composition before it reports the Enter that did so, with this code. */
const IME_KEY_CODE = 229;

function fitToText(area: HTMLElement, text: string): void {
  area.style.height = '';
  if (text) area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
}

/** Makes the text area grow, and where there is a keyboard, has Enter send. */
export function usePlatformField({ input, text, onKey, onSend }: FieldKeys): PlatformProps {
  const hasKeyboard = !matchMedia('(pointer: coarse)').matches;
  const isVisible = usePaneVisible();

  useLayoutEffect(() => {
    if (hasKeyboard && isVisible) input.current?.focus();
  }, [hasKeyboard, input, isVisible]);

  useLayoutEffect(() => {
    if (input.current instanceof HTMLElement) fitToText(input.current, text);
  }, [input, text]);

  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const press = event.nativeEvent;
      if (!(press instanceof KeyboardEvent)) return;
      if (press.isComposing || press.keyCode === IME_KEY_CODE || press.shiftKey) return;

      const used = onKey(press.key);
      const sends = !used && press.key === 'Enter' && hasKeyboard;
      if (used || sends) event.preventDefault();
      if (sends) onSend();
    },
  };
}
