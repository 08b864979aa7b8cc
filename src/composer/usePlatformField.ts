import type { FieldKeys, PlatformProps } from './platformField';

/** On a phone the field grows by itself, and Return is a new line. */
export function usePlatformField(_field: FieldKeys): PlatformProps {
  return {};
}
