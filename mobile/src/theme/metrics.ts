export const GUTTER = 16;

export const SHADOWS = {
  button: { boxShadow: '0 8px 18px rgba(91, 74, 232, 0.28)' },
  raised: { boxShadow: '0 1px 4px rgba(22, 20, 43, 0.14)' },
  floating: { boxShadow: '0 6px 20px rgba(11, 10, 26, 0.22)' },
};
