import type { Translation } from '../../translation';
import type { voice as english } from '../en/voice';

export const voice: Translation<typeof english> = {
  composer: {
    hold: { start: 'Mantén y habla', retry: 'Mantén y reintenta', finish: 'Suelta al terminar' },
    tap: { start: 'Toca y habla', retry: 'Toca y reintenta', finish: 'Toca al terminar' },
    screenReaderHint: 'Toca dos veces para grabar. Toca dos veces de nuevo para terminar.',
    transcribing: 'Pasando a texto…',
    checking: 'Revisando…',
    hint: 'Pista',
    type: 'Escribir',
    speak: 'Hablar',
    transcriptTitle: 'Revisa lo que escuchamos',
    edit: 'Editar',
    recordAgain: 'Grabar de nuevo',
    send: 'Enviar',
    answerLabel: 'Tu respuesta',
    placeholder: 'Escribe en inglés',
    allowMicrophone: 'Permitir el micrófono',
  },
  statuses: {
    microphone_ready: 'Micrófono listo. Ya puedes responder.',
    too_short: 'No sueltes el botón mientras hablas.',
    tapped_too_soon: 'Toca una vez, habla y vuelve a tocar.',
    silent: 'No te escuchamos. Habla más fuerte.',
    interrupted: 'Se cortó la grabación. Intenta de nuevo.',
    recording_failed: 'El micrófono no se activó. Escribe tu respuesta o inténtalo de nuevo.',
    transcription_failed:
      'No pudimos pasar tu voz a texto. Escribe tu respuesta o inténtalo de nuevo.',
    connection_lost: 'Se perdió la señal y tu grabación no se envió. Escribe tu respuesta.',
    microphone_denied: 'El micrófono no tiene permiso.',
    offline: 'La voz necesita conexión.',
  },
  playback: {
    rates: { normal: 'Repetir', slow: 'Lento' },
    listen: 'Escuchar',
    listenTo: 'Escuchar: {{text}}',
    stop: 'Detener el audio',
    failures: {
      no_english_voice: 'Este teléfono no tiene una voz en inglés',
      failed: 'El audio no se reprodujo',
    },
    installVoiceOnAndroid: 'Instala una voz en inglés en los ajustes de texto a voz del teléfono.',
    installVoiceOnIos:
      'Descarga una voz en inglés en la Configuración del teléfono: Accesibilidad, Contenido leído, Voces.',
    openVoiceSettings: 'Abrir ajustes de voz',
  },
  preferences: {
    tapToTalk: {
      title: 'Tocar para hablar',
      description: 'Toca para empezar y terminar, sin mantener',
    },
    autoPlayPrompts: {
      title: 'Audio automático',
      description: 'Escucha cada mensaje cuando aparece',
    },
    radioNoise: {
      title: 'Ruido de radio',
      description: 'Estática y motores en las llamadas de radio',
    },
  },
};
