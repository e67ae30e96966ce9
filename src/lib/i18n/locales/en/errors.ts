export const errors = {
  unreachable: 'We can’t reach the server. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  serviceUnavailable: 'The server is busy. Try again in a moment.',
  validationFailed: 'Check what you typed and try again.',
  payloadTooLarge: 'That is too long to send. Make it shorter.',
  unauthorized: 'Sign in again to continue.',
  accountDeleted: 'This account was deleted.',
  invalidCredentials: 'Wrong e-mail address or password.',
  invalidCode: 'That code or link is wrong or has expired. Ask for a new one.',
  reauthenticationRequired: 'Enter your current password, or sign in again by e-mail.',
  saveFailed: 'We couldn’t save that on your phone. Free some space and try again.',
  textLength: {
    empty: 'Type something first.',
    too_long: 'Use {{maxLength}} characters or fewer.',
  },
  load: {
    title: 'This didn’t load',
    message: 'Your saved progress is safe. Try again.',
  },
  render: {
    title: 'Something went wrong',
    message: 'Caplamp couldn’t show this screen. Your saved progress is safe.',
  },
  notFound: {
    title: 'We can’t find that screen',
    message: 'The link may be old or incomplete.',
  },
} as const;
