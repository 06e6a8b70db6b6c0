import type { ReactNode } from 'react';

/** The number of pages is fixed: give the pager a new `key` to change it. */
export interface PagerProps {
  readonly pages: readonly ReactNode[];
  readonly pageIndex: number;
  readonly onPageChange: (pageIndex: number) => void;
}
