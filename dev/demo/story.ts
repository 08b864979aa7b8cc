export const TAGS = ['Advice', 'Damaged', 'Delivery', 'Invoice', 'Refund', 'Wholesale'] as const;

/** A `transfer` line is the note with which the agent hands the customer to a colleague. */
export type Line = [who: 'customer' | 'agent' | 'note' | 'transfer', text: string];

export interface Story {
  tag?: (typeof TAGS)[number];
  lines: Line[];
  rating?: { score: 1 | 2 | 3 | 4 | 5; comment?: string };
}
