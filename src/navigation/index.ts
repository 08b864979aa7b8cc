export {
  closeDetail,
  getOpenDetailId,
  goBack,
  openConversation,
  openDetail,
  showCustomer,
  useOpenDetailId,
  useOpenSection,
} from './details';
export { usePaneVisible, useViewParams } from './pane';
export { useShortcut } from './useShortcut';
