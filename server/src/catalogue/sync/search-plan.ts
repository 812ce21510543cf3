export interface PendingSearch {
  page: number;
}
