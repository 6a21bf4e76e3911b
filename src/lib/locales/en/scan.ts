export const scan = { unavailable: 'This version cannot scan negatives.' };
export const photos = { empty: 'No photos yet. Scanned negatives appear here.' };
