import type { UiLanguage } from '@caplamp/domain/common';

import { CHALLENGE_LIFETIME_MINUTES } from '../accounts/email-challenges';

const en = {
  tagline: 'The English that keeps your crew safe',
  openApp: 'Open Caplamp',
  emailSubject: (code: string) => `${code} is your Caplamp sign-in code`,
  emailTitle: 'Sign in to Caplamp',
  enterCode: 'Enter this code in the app:',
  openLink: 'Or open this link on your phone:',
  expiry: `You can use the code or the link once, within ${CHALLENGE_LIFETIME_MINUTES} minutes.`,
  unrequested: 'If you did not ask to sign in, you can ignore this e-mail.',
  pageTitle: 'You are almost in',
  pageInstruction: 'Tap the button to finish signing in.',
  otherDevice: 'Is Caplamp on another phone? Enter the six-digit code from the e-mail there.',
  invalidLinkTitle: 'This link is incomplete',
  invalidLinkInstruction: 'Open Caplamp and enter the six-digit code from the e-mail.',
};

export const SIGN_IN_TRANSLATIONS: Record<UiLanguage, typeof en> = {
  en,
  es: {
    tagline: 'El inglés que cuida a tu cuadrilla',
    openApp: 'Abrir Caplamp',
    emailSubject: (code) => `${code} es tu código para entrar a Caplamp`,
    emailTitle: 'Inicia sesión en Caplamp',
    enterCode: 'Ingresa este código en la app:',
    openLink: 'O abre este enlace en tu teléfono:',
    expiry: `Puedes usar el código o el enlace una sola vez. Vencen en ${CHALLENGE_LIFETIME_MINUTES} minutos.`,
    unrequested: 'Si no pediste iniciar sesión, puedes ignorar este correo.',
    pageTitle: 'Ya casi entras',
    pageInstruction: 'Toca el botón para terminar de iniciar sesión.',
    otherDevice:
      '¿Tienes Caplamp en otro teléfono? Ingresa allí el código de seis dígitos del correo.',
    invalidLinkTitle: 'Este enlace está incompleto',
    invalidLinkInstruction: 'Abre Caplamp e ingresa el código de seis dígitos del correo.',
  },
  pt: {
    tagline: 'O inglês que protege a sua equipe',
    openApp: 'Abrir o Caplamp',
    emailSubject: (code) => `${code} é o seu código para entrar no Caplamp`,
    emailTitle: 'Entre no Caplamp',
    enterCode: 'Digite este código no app:',
    openLink: 'Ou abra este link no seu celular:',
    expiry: `Você pode usar o código ou o link uma única vez. Eles expiram em ${CHALLENGE_LIFETIME_MINUTES} minutos.`,
    unrequested: 'Se você não pediu para entrar, pode ignorar este e-mail.',
    pageTitle: 'Falta pouco',
    pageInstruction: 'Toque no botão para terminar de entrar.',
    otherDevice: 'O Caplamp está em outro celular? Digite nele o código de seis dígitos do e-mail.',
    invalidLinkTitle: 'Este link está incompleto',
    invalidLinkInstruction: 'Abra o Caplamp e digite o código de seis dígitos do e-mail.',
  },
};
