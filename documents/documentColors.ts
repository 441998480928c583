/** Documents are printed on white paper, so these colors do not follow the theme. */
export const DOCUMENT_COLORS = {
  ink: '#1B1813',
  muted: '#6B655A',
  paper: '#FFFFFF',
  border: '#C9C4B9',
  divider: '#E4E0D7',
  shade: '#F4F2ED',
  accent: '#FABB5B',
  accentSubtle: '#FEF2DC',
};
