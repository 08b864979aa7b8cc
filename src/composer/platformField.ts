import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface FieldKeys {
  input: RefObject<TextInput | null>;
  text: string;
  /** Gets each key first, and says whether it used it. */
  onKey: (key: string) => boolean;
  onSend: () => void;
}

export type PlatformProps = Pick<TextInputProps, 'autoFocus' | 'onKeyPress' | 'numberOfLines'>;
