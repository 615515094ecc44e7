import type {ItemReference} from '../../api/community';

export interface ItemDialogProps {
  item: ItemReference;
  onClose(): void;
  /** Called once the viewer can no longer see the item. */
  onRemoved?(): void;
}
