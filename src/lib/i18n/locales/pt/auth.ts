import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  signIn: 'Entrar',
  welcome: {
    tagline: 'O inglês que protege a sua equipe',
    title: 'Entre ou crie uma conta',
    sendLink: 'Enviar link de acesso',
    usePassword: 'Usar minha senha',
    recordings: 'Nunca guardamos sua voz.',
    yourData: 'Seus dados',
    language: 'Idioma: {{languageName}}',
  },
  signedOut: {
    unauthorized: {
      title: 'Sua sessão expirou',
      message: 'Entre de novo. Seus resultados continuam neste celular.',
    },
    account_deleted: {
      title: 'Sua conta foi excluída',
      message: 'Os dados dela foram apagados deste celular.',
    },
  },
  email: {
    label: 'Endereço de e-mail',
    invalid: 'Digite um e-mail como nome@exemplo.com.',
  },
  code: {
    title: 'Confira seu e-mail',
    sentTo: 'Toque no link ou digite o código que enviamos para',
    label: 'Código de seis dígitos',
    hint: 'Vale por 15 minutos. Não chegou? Veja a caixa de spam.',
    incomplete: 'Digite os seis dígitos.',
    wrong: 'O código está errado ou expirou. Tente de novo ou peça outro.',
    resend: 'Enviar outro código',
    resendIn: 'Enviar outro código em {{seconds}} s',
    resent: 'Enviamos outro código. Use o e-mail mais recente.',
  },
  link: {
    pending: {
      title: 'Entrando na sua conta',
      message: 'Estamos conferindo seu link.',
    },
    invalid: {
      title: 'Este link não funciona mais',
      message:
        'Um link vale uma vez, por 15 minutos. Use o e-mail mais recente ou peça outro link.',
    },
    failed: 'Não foi possível entrar',
    switch: {
      title: 'Trocar de conta?',
      message: 'Você entrou como {{currentEmail}}.\nEste link é para {{nextEmail}}.',
      confirm: 'Trocar de conta',
      cancel: 'Ficar na minha conta',
    },
  },
  password: {
    label: 'Senha',
    current: 'Senha atual',
    new: 'Nova senha',
    hint: 'Pelo menos {{minLength}} caracteres',
    required: 'Digite sua senha.',
    tooShort: 'Use pelo menos {{minLength}} caracteres.',
    tooLong: 'Use no máximo {{maxLength}} caracteres.',
    forgot: 'Esqueceu a senha?',
    save: 'Salvar senha',
  },
  passwordSignIn: {
    title: 'Entre com sua senha',
  },
  passwordChange: {
    introduction: 'Com uma senha, você entra sem esperar um e-mail.',
    wrongCurrent: 'Essa não é a sua senha atual.',
    confirmByEmail: 'Antes de salvar sua senha, confirme que é você.',
    saved: {
      title: 'Senha salva',
      message: 'Use-a na próxima vez que entrar. Em outros celulares, será preciso entrar de novo.',
    },
  },
};
