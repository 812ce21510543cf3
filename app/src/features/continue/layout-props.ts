import type { ItemHandlers } from './items/item-props.ts';

export interface LayoutProps {
  /** The leading pins, which are all mounted. */
  draggableIds: string[];
  /** Every other entry; these are virtualised. */
  listIds: string[];
  handlers: ItemHandlers;
}
