export const shadows = {
  card: '0 1px 4px rgba(20, 32, 27, 0.07)',
  floating: '0 2px 10px rgba(20, 32, 27, 0.18)',
} as const;
