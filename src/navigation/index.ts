export {
  closeDetail,
  goBack,
  openConversation,
  openDetail,
  showCustomer,
  useOpenDetailId,
} from './details';
export { usePaneVisible, useViewParams } from './pane';
export { useShortcut } from './useShortcut';
