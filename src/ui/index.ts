export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Button } from './Button';
export { Card } from './Card';
export { ChannelIcon } from './ChannelIcon';
export { Chip } from './Chip';
export { ChoiceRow } from './ChoiceRow';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { Field } from './Field';
export { FilterChip } from './FilterChip';
export { FormField } from './FormField';
export { Header } from './Header';
export { IconButton } from './IconButton';
export { Input } from './Input';
export { LoadBar } from './LoadBar';
export { Loading } from './Loading';
export { Logo } from './Logo';
export { Row } from './Row';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { Segmented } from './Segmented';
export { Sheet } from './Sheet';
export { Strip } from './Strip';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { Touchable } from './Touchable';
export { haptics } from './haptics';
export { toast } from './toast';
export { useNow } from './useNow';
export { useBottomInset, useWide } from './layout';
export { choose, confirm } from './questions';
export { themedStyles, useTheme } from './theme';
export {
  radius,
  space,
  STATUS_TONES,
  TOUCH_TARGET,
  typography,
  type ColorName,
  type Tone,
} from './tokens';
