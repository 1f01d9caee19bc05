export const BRAND = {
  navy: '#14284B',
  hiVis: '#E3F135',
  white: '#FFFFFF',
  mutedOnNavy: '#C5D0E4',
};

const createTone = (fill, ink) => ({ fill, ink, edge: `${ink}33` });

export const PALETTES = {
  light: {
    scheme: 'light',
    page: '#F4F5F7',
    surface: '#FFFFFF',
    edge: '#EBECF0',
    fieldEdge: '#D5D7DE',
    backdrop: 'rgba(11, 11, 13, 0.45)',
    shadow: '0 2px 10px rgba(17, 14, 17, 0.06)',
    text: { strong: '#110E11', second: '#55555F', faint: '#6B6B76' },
    tones: {
      primary: createTone(BRAND.navy, BRAND.white),
      hiVis: createTone(BRAND.hiVis, BRAND.navy),
      brand: createTone('#E7ECF6', BRAND.navy),
      neutral: createTone('#EBECF0', '#55555F'),
      good: createTone('#E9F7EE', '#0A7C3E'),
      caution: createTone('#FFF4E5', '#9A5B00'),
      danger: createTone('#FDECEC', '#B00E0E'),
      info: createTone('#EAF2FE', '#1B4FA8'),
    },
  },
  dark: {
    scheme: 'dark',
    page: '#0B0B0D',
    surface: '#1B1B1F',
    edge: '#2A2A30',
    fieldEdge: '#3C3C45',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    shadow: undefined,
    text: { strong: '#F5F5F7', second: '#B4B4BE', faint: '#9696A2' },
    tones: {
      primary: createTone(BRAND.hiVis, BRAND.navy),
      hiVis: createTone(BRAND.hiVis, BRAND.navy),
      brand: createTone('#262A10', BRAND.hiVis),
      neutral: createTone('#2A2A30', '#B4B4BE'),
      good: createTone('#12301F', '#5FD98D'),
      caution: createTone('#33240D', '#EFB35C'),
      danger: createTone('#361618', '#F58A8A'),
      info: createTone('#132039', '#8CB4F5'),
    },
  },
};
