/** The world's borders are large, and launch does not need them. */
export const loadBorders = () => import('@/rules/places/borders');
