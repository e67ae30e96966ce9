import type { Translation } from '../../translation';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  language: 'Idioma',
  name: {
    label: 'Seu nome',
    required: 'Digite seu nome.',
  },
  workSettings: {
    required: 'Escolha pelo menos um.',
    examples: {
      open_pit: 'Caminhões, escavadeiras e desmonte',
      underground: 'Carregadeiras, ventilação e contenção',
      plant: 'Correias, britagem e flotação',
    },
  },
};
