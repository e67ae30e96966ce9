import type { Translation } from '../../translation';
import type { voice as english } from '../en/voice';

export const voice: Translation<typeof english> = {
  composer: {
    hold: { start: 'Segure e fale', retry: 'Segure e tente de novo', finish: 'Solte ao terminar' },
    tap: { start: 'Toque e fale', retry: 'Toque e tente de novo', finish: 'Toque ao terminar' },
    screenReaderHint: 'Toque duas vezes para gravar. Toque duas vezes de novo para terminar.',
    transcribing: 'Transcrevendo…',
    checking: 'Verificando…',
    hint: 'Dica',
    type: 'Digitar',
    speak: 'Falar',
    transcriptTitle: 'Confira o que ouvimos',
    edit: 'Editar',
    recordAgain: 'Gravar de novo',
    send: 'Enviar',
    answerLabel: 'Sua resposta',
    placeholder: 'Digite em inglês',
    allowMicrophone: 'Permitir o microfone',
  },
  statuses: {
    microphone_ready: 'Microfone pronto. Pode responder.',
    too_short: 'Continue segurando o botão enquanto fala.',
    tapped_too_soon: 'Toque uma vez, fale e toque de novo.',
    silent: 'Não ouvimos você. Fale mais alto.',
    interrupted: 'A gravação foi interrompida. Tente de novo.',
    recording_failed: 'O microfone não ligou. Digite sua resposta ou tente de novo.',
    transcription_failed:
      'Não conseguimos transcrever sua voz. Digite sua resposta ou tente de novo.',
    connection_lost: 'O sinal caiu e sua gravação não foi enviada. Digite sua resposta.',
    microphone_denied: 'O microfone está sem permissão.',
    offline: 'A voz precisa de conexão.',
  },
  playback: {
    rates: { normal: 'Repetir', slow: 'Lento' },
    listen: 'Ouvir',
    listenTo: 'Ouvir: {{text}}',
    stop: 'Parar o áudio',
    failures: {
      no_english_voice: 'Este celular não tem uma voz em inglês',
      failed: 'Não foi possível tocar o áudio',
    },
    installVoiceOnAndroid:
      'Instale uma voz em inglês nas configurações de conversão de texto em voz do celular.',
    installVoiceOnIos:
      'Baixe uma voz em inglês nos Ajustes do celular: Acessibilidade, Conteúdo Falado, Vozes.',
    openVoiceSettings: 'Abrir configurações de voz',
  },
  preferences: {
    tapToTalk: {
      title: 'Tocar para falar',
      description: 'Toque para começar e terminar, sem segurar',
    },
    autoPlayPrompts: {
      title: 'Áudio automático',
      description: 'Ouça cada mensagem quando ela aparece',
    },
    radioNoise: { title: 'Ruído de rádio', description: 'Chiado e motores nas chamadas de rádio' },
  },
};
