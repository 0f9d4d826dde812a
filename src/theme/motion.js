// Reanimated skips these animations when the system requests reduced motion.
export const PRESS_SCALE = 0.96;
export const PRESS_TIMING = { duration: 120 };
export const RING_TIMING = { duration: 700 };
export const SHEET_SPRING = { stiffness: 260, damping: 30, mass: 1 };
