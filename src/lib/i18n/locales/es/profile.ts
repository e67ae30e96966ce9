import type { Translation } from '../../translation';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  language: 'Idioma',
  name: {
    label: 'Tu nombre',
    required: 'Escribe tu nombre.',
  },
  workSettings: {
    title: 'Áreas de trabajo',
    description: 'Elige todas las que correspondan. Tu plan usará el inglés de cada área.',
    required: 'Elige al menos una.',
    examples: {
      open_pit: 'Camiones, palas y voladuras',
      underground: 'Carguío, ventilación y fortificación',
      plant: 'Correas, trituración y flotación',
    },
  },
};
