import type { Translation } from '../../translation';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  language: 'Idioma',
  name: {
    label: 'Seu nome',
    required: 'Digite seu nome.',
  },
  workSettings: {
    title: 'Locais de trabalho',
    description: 'Marque todos os que se aplicam. Seu plano usará o inglês de cada local.',
    required: 'Escolha pelo menos um.',
    examples: {
      open_pit: 'Caminhões, escavadeiras e desmonte',
      underground: 'Carregadeiras, ventilação e contenção',
      plant: 'Correias, britagem e flotação',
    },
  },
};
