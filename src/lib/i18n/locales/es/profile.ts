import type { Translation } from '../../translation';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  language: 'Idioma',
  name: {
    label: 'Tu nombre',
    required: 'Escribe tu nombre.',
  },
  workSettings: {
    title: 'Lugares de trabajo',
    description: 'Elige todos los que correspondan. Tu plan usará el inglés de cada lugar.',
    required: 'Elige al menos uno.',
    examples: {
      open_pit: 'Camiones, palas y voladuras',
      underground: 'Cargadores, ventilación y fortificación',
      plant: 'Correas, chancado y flotación',
    },
  },
};
