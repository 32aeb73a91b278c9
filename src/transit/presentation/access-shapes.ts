/** Outlines on Lucide's 24-point grid, which has neither. */
export const ELEVATOR_SHAPE =
  'M7 3h10a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3zM9 10l3-3 3 3M9 14l3 3 3-3';
export const ESCALATOR_SHAPE =
  'M4.5 16H7l9-9h3.5a2.5 2.5 0 0 1 0 5H18l-9 9H4.5a2.5 2.5 0 0 1 0-5zM9 13.5V9M9 3.5a1 1 0 1 0 0 2 1 1 0 0 0 0-2z';
