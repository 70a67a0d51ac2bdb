// Radii of the discs that people occupy, in points. Placed discs never overlap, so two dots are at
// least the sum of their radii apart.

/** Keeps any two dots 56 points apart. */
export const MIN_RADIUS = 28;

/** Leaves room for both names and a link's label between two dots. */
export const PERSON_RADIUS = 72;

/** Height over width of the map's free area on a portrait phone. */
export const ASPECT_RATIO = 1.45;
