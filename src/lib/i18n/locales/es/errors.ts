import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  unreachable: 'No podemos conectar con el servidor. Revisa tu conexión e intenta de nuevo.',
  unexpected: 'Algo salió mal. Intenta de nuevo.',
  rateLimited: 'Demasiados intentos. Espera unos minutos e intenta de nuevo.',
  serviceUnavailable: 'El servidor está ocupado. Inténtalo de nuevo en un momento.',
  validationFailed: 'Revisa lo que escribiste e inténtalo de nuevo.',
  payloadTooLarge: 'Es demasiado largo para enviarlo. Acórtalo.',
  unauthorized: 'Inicia sesión de nuevo para continuar.',
  accountDeleted: 'Esta cuenta fue eliminada.',
  invalidCredentials: 'El correo o la contraseña no son correctos.',
  invalidCode: 'El código o el enlace no es correcto o ya venció. Pide uno nuevo.',
  reauthenticationRequired: 'Escribe tu contraseña actual o vuelve a iniciar sesión por correo.',
  saveFailed: 'No pudimos guardarlo en tu teléfono. Libera espacio e intenta de nuevo.',
  textLength: {
    empty: 'Escribe algo primero.',
    too_long: 'Usa {{maxLength}} caracteres o menos.',
  },
  load: {
    title: 'No se pudo cargar',
    message: 'Tu progreso guardado está a salvo. Intenta de nuevo.',
  },
  render: {
    title: 'Algo salió mal',
    message: 'Caplamp no pudo mostrar esta pantalla. Tu progreso guardado está a salvo.',
  },
  notFound: {
    title: 'No encontramos esa pantalla',
    message: 'Puede que el enlace sea antiguo o esté incompleto.',
  },
};
