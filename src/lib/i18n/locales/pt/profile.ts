import type { Translation } from '../../translation';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  language: 'Idioma',
  name: {
    label: 'Seu nome',
    required: 'Digite seu nome.',
  },
  workSettings: {
    title: 'Áreas de trabalho',
    description: 'Marque todas as que se aplicam. Seu plano usará o inglês de cada área.',
    required: 'Escolha pelo menos uma.',
    examples: {
      open_pit: 'Caminhões, escavadeiras e desmonte',
      underground: 'Carregadeiras, ventilação e contenção',
      plant: 'Correias, britagem e flotação',
    },
  },
};
