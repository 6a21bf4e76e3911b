export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = 8;

/** The least size of anything that can be tapped, and of a timer control for wet fingers. */
export const target = { plain: 48, timer: 64 } as const;

/** On a tablet or a computer, content keeps to a column this wide. */
export const columnWidth = 560;
