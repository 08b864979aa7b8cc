import type { KeyboardEvent } from 'react';

/** A browser gives Space only to buttons, while switches, radios and tabs should take it too. */
export const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
