import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  signIn: 'Iniciar sesión',
  welcome: {
    tagline: 'El inglés que cuida a tu cuadrilla',
    title: 'Inicia sesión o crea tu cuenta',
    sendLink: 'Enviarme un enlace',
    usePassword: 'Usar mi contraseña',
    recordings: 'Nunca guardamos tu voz.',
    yourData: 'Tus datos',
    language: 'Idioma: {{languageName}}',
  },
  signedOut: {
    unauthorized: {
      title: 'Tu sesión venció',
      message: 'Inicia sesión de nuevo. Tus resultados siguen en este teléfono.',
    },
    account_deleted: {
      title: 'Tu cuenta fue eliminada',
      message: 'Sus datos ya no están en este teléfono.',
    },
  },
  email: {
    label: 'Correo electrónico',
    invalid: 'Escribe un correo como nombre@ejemplo.com.',
  },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Toca el enlace o escribe el código que enviamos a',
    label: 'Código de seis dígitos',
    hint: 'Sirve por 15 minutos. ¿No llegó? Busca en el correo no deseado.',
    incomplete: 'Escribe los seis dígitos.',
    wrong: 'El código es incorrecto o venció. Intenta de nuevo o pide otro.',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    resent: 'Enviamos otro código. Usa el correo más reciente.',
  },
  link: {
    pending: {
      title: 'Iniciando tu sesión',
      message: 'Estamos revisando tu enlace.',
    },
    invalid: {
      title: 'Este enlace ya no sirve',
      message:
        'Un enlace sirve una vez, por 15 minutos. Usa el correo más reciente o pide otro enlace.',
    },
    failed: 'No pudimos iniciar tu sesión',
    switch: {
      title: '¿Cambiar de cuenta?',
      message: 'Iniciaste sesión como {{currentEmail}}.\nEste enlace es para {{nextEmail}}.',
      confirm: 'Cambiar de cuenta',
      cancel: 'Seguir en mi cuenta',
    },
  },
  password: {
    label: 'Contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    hint: 'Al menos {{minLength}} caracteres',
    required: 'Escribe tu contraseña.',
    tooShort: 'Usa al menos {{minLength}} caracteres.',
    tooLong: 'Usa {{maxLength}} caracteres o menos.',
    forgot: '¿Olvidaste tu contraseña?',
    save: 'Guardar contraseña',
  },
  passwordSignIn: {
    title: 'Entra con tu contraseña',
  },
  passwordChange: {
    introduction: 'Con una contraseña puedes entrar sin esperar un correo.',
    wrongCurrent: 'Esa no es tu contraseña actual.',
    confirmByEmail: 'Antes de guardar tu contraseña, confirma que eres tú.',
    saved: {
      title: 'Contraseña guardada',
      message:
        'Úsala la próxima vez que entres. En otros teléfonos tendrás que iniciar sesión de nuevo.',
    },
  },
};
