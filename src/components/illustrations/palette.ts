/** Illustration colors are independent of the theme and are used in light and dark mode. */
export const palette = {
  white: '#FFFFFF',
  black: '#111827',
  charcoal: '#273244',

  steelPale: '#E2E8F0',
  steelLight: '#C3CEDC',
  steel: '#94A3B8',
  steelDark: '#64748B',
  steelDeep: '#435066',

  yellowPale: '#FEF3C7',
  yellowLight: '#FCD34D',
  yellow: '#FBB117',
  yellowDark: '#DB8209',

  orange: '#F97316',
  orangeDark: '#D9560B',
  redLight: '#F87171',
  red: '#E23232',
  redDark: '#AE1E24',

  greenPale: '#D1FAE5',
  greenLight: '#6EE7B7',
  green: '#10B981',
  greenDark: '#047857',
  greenDeep: '#065F46',
  greenDeepest: '#064E3B',

  bluePale: '#CDEBFD',
  blueLight: '#6CB8FA',
  blue: '#2F74EE',
  blueDark: '#1E4BB8',

  rockLight: '#BDB2A8',
  rock: '#8A7F77',
  rockDark: '#5A514C',
  sand: '#E8CDA0',
  gas: '#BEF264',

  skinLight: '#F3C39B',
  skinMedium: '#CF9264',
  skinDark: '#96603C',
} as const;

export const openPitPalettes = {
  dawn: {
    sky: '#FDE7C2',
    haze: '#FFF5DC',
    far: '#F1C79B',
    middle: '#DDA070',
    near: '#BE7748',
    ground: '#8F5130',
  },
  noon: {
    sky: '#A9DCF7',
    haze: '#D3EEFB',
    far: '#E6D5B8',
    middle: '#CFB189',
    near: '#B08B60',
    ground: '#866545',
  },
  dusk: {
    sky: '#E98A86',
    haze: '#F9B898',
    far: '#BB6C78',
    middle: '#914F68',
    near: '#693A58',
    ground: '#4D2F48',
  },
  night: {
    sky: '#14224A',
    haze: '#1E3263',
    far: '#2E4478',
    middle: '#3B5287',
    near: '#283A69',
    ground: '#31406A',
  },
} as const;

export const undergroundPalettes = {
  slate: {
    wall: '#182130',
    near: '#263245',
    middle: '#35445B',
    far: '#475972',
    end: '#5B708C',
    ground: '#2C374A',
  },
  ochre: {
    wall: '#271B16',
    near: '#3F2C21',
    middle: '#59402D',
    far: '#77573A',
    end: '#99744A',
    ground: '#473427',
  },
  teal: {
    wall: '#0E2428',
    near: '#16383C',
    middle: '#204F51',
    far: '#2C6866',
    end: '#3E857E',
    ground: '#1D4043',
  },
  indigo: {
    wall: '#4B5080',
    near: '#3E426E',
    middle: '#32355B',
    far: '#272A49',
    end: '#1C1E37',
    ground: '#363959',
  },
} as const;

export const plantPalettes = {
  day: {
    sky: '#DCEEFD',
    haze: '#F3F9FF',
    far: '#BBD7F3',
    near: '#8FB4DE',
    light: '#F3F9FF',
    ground: '#55657D',
  },
  sunset: {
    sky: '#FBD3B4',
    haze: '#FEEBD0',
    far: '#EDB5A0',
    near: '#C58D8A',
    light: '#FEF3C7',
    ground: '#6B5563',
  },
  night: {
    sky: '#0F2A43',
    haze: '#17395A',
    far: '#1F4869',
    near: '#2F6188',
    light: '#FCD34D',
    ground: '#293F58',
  },
  indoor: {
    sky: '#C4E2DA',
    haze: '#EDF9F5',
    far: '#A5CEC4',
    near: '#77AB9F',
    light: '#FEF3C7',
    ground: '#4A6B68',
  },
} as const;

export type OpenPitPalette = (typeof openPitPalettes)[keyof typeof openPitPalettes];
export type UndergroundPalette = (typeof undergroundPalettes)[keyof typeof undergroundPalettes];
