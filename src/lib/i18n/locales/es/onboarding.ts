import type { Translation } from '../../translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  title: 'Primeros pasos',
  exit: {
    title: '¿Usar otra cuenta?',
    message: 'Iniciaste sesión como {{email}}. Tus respuestas no se guardarán.',
    confirm: 'Cerrar sesión',
  },
  name: {
    title: '¿Cómo te llamas?',
    message: 'Usa el nombre con que te llama tu cuadrilla.',
  },
  workSettings: {
    title: '¿Dónde trabajas?',
  },
  reminder: {
    title: '¿Cuándo practicarás?',
    message: 'Te avisaremos una vez al día. Puedes elegir los días en Ajustes.',
    morning: 'Por la mañana',
    evening: 'Por la noche',
    custom: 'A otra hora',
    none: 'Sin recordatorio',
    required: 'Elige una hora o “Sin recordatorio”.',
  },
  password: {
    title: '¿Quieres contraseña?',
    message: 'Es opcional. Siempre puedes entrar con un código por correo.',
    skip: 'Ahora no',
    alreadySet: 'Tu contraseña está guardada. Puedes cambiarla en Ajustes.',
    expired:
      'Iniciaste sesión hace más de 15 minutos. Elige “Ahora no” y crea tu contraseña en Ajustes.',
  },
  level: {
    title: 'Descubre tu nivel',
    message: 'Una prueba corta elige las lecciones y las simulaciones adecuadas para ti.',
    start: 'Hacer la prueba de nivel',
    skip: 'Omitir y empezar en A1',
  },
};
