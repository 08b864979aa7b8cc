import { onCustomerErased, onSignOut } from '../sync';
import { dropCachedPhotos, dropQueuedPhotos } from './photoFiles';

export function clearPhotosWhenDue(): void {
  onSignOut('unsent', dropQueuedPhotos);
  onSignOut('copy', dropCachedPhotos);
  onCustomerErased(dropCachedPhotos);
}
