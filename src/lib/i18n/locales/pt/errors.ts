import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  unreachable: 'Não conseguimos conectar ao servidor. Verifique sua conexão e tente de novo.',
  unexpected: 'Algo deu errado. Tente de novo.',
  rateLimited: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
  serviceUnavailable: 'O servidor está ocupado. Tente de novo em instantes.',
  validationFailed: 'Confira o que você digitou e tente de novo.',
  payloadTooLarge: 'É longo demais para enviar. Encurte um pouco.',
  unauthorized: 'Entre de novo para continuar.',
  accountDeleted: 'Esta conta foi excluída.',
  invalidCredentials: 'E-mail ou senha incorretos.',
  invalidCode: 'O código ou link está errado ou expirou. Peça um novo.',
  reauthenticationRequired: 'Digite sua senha atual ou entre de novo por e-mail.',
  saveFailed: 'Não conseguimos salvar no seu celular. Libere espaço e tente de novo.',
  textLength: {
    empty: 'Digite algo primeiro.',
    too_long: 'Use no máximo {{maxLength}} caracteres.',
  },
  load: {
    title: 'Não foi possível carregar',
    message: 'Seu progresso salvo está seguro. Tente de novo.',
  },
  render: {
    title: 'Algo deu errado',
    message: 'O Caplamp não conseguiu mostrar esta tela. Seu progresso salvo está seguro.',
  },
  notFound: {
    title: 'Não encontramos essa tela',
    message: 'O link pode estar antigo ou incompleto.',
  },
};
