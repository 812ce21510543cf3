export interface ItemHandlers {
  onOpenMenu: (seriesId: string) => void;
  /** Called on each +1 or −1. */
  onStep: () => void;
}

export interface ItemProps {
  seriesId: string;
  handlers: ItemHandlers;
  /** True inside `PinGrid`. */
  isDraggable?: boolean;
}

export const DRAG_DELAY_MS = 350;
