/** A car from above, facing north, as SVG paths in a square of 48. */
export const CAR_SHAPE = {
  body: 'M14.5 14c0-5.5 3.5-8 9.5-8s9.5 2.5 9.5 8v22c0 4-2.5 6-9.5 6s-9.5-2-9.5-6z',
  windows: 'M17.5 17q6.5-3.5 13 0l-1.5 5h-10zM19 33h10l1 3.5q-6 2-12 0z',
};
