import type { Translation } from '../../translation';
import type { lesson as english } from '../en/lesson';

export const lesson: Translation<typeof english> = {
  exerciseCount_one: '{{count}} exercício',
  exerciseCount_other: '{{count}} exercícios',
  keyLanguage: 'Frases-chave',
  startExercises: 'Começar os exercícios',
  check: 'Verificar',
  send: 'Enviar para correção',
  finish: 'Concluir',
  document: {
    read: 'Ler o documento',
    open: 'Documento',
    instruction: 'Você pode abrir de novo a cada pergunta.',
    kinds: {
      tag: 'Etiqueta de perigo',
      sign: 'Placa de sinalização',
      permit: 'Permissão de trabalho',
      safety_data_sheet: 'Ficha de dados de segurança',
      shift_log: 'Livro de turno',
      procedure: 'Procedimento',
      report: 'Relatório',
    },
  },
  result: {
    correct: 'Isso mesmo!',
    wrong: 'Não é bem isso',
    answerKey: 'A resposta é “{{answer}}”',
    alternatives: 'Também vale: {{answers}}',
    transcript: 'O que você ouviu',
  },
  listening: {
    showText: 'Não consigo ouvir',
    audioText: 'O que o áudio diz',
  },
  writing: {
    title: 'Seu texto',
    copiedPrompt: 'Isso só repete o enunciado. Use suas próprias frases.',
    attemptsLeft_one: 'Corrija seu texto. Resta {{count}} tentativa.',
    attemptsLeft_other: 'Corrija seu texto. Restam {{count}} tentativas.',
    noAttemptsLeft: 'Este exercício vale 0. Leia a resposta modelo abaixo.',
    safetyLimit:
      'O app não detecta todas as frases inseguras. Compare seu texto com a resposta modelo.',
    checking: 'Lendo sua resposta…',
    feedback: 'Feedback',
    score: 'Nota',
    pending:
      'Sua resposta está salva. Continue: o feedback aparece no seu resultado após a próxima sincronização.',
    modelAnswer: 'Resposta modelo',
  },
  leave: {
    title: 'Sair da lição?',
    message: 'Suas respostas estão salvas. Você pode continuar em Hoje.',
    confirm: 'Continuar mais tarde',
    discard: 'Descartar minhas respostas',
  },
};
