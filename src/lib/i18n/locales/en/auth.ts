export const auth = {
  signIn: 'Sign in',
  welcome: {
    tagline: 'The English that keeps your crew safe',
    title: 'Sign in or create an account',
    sendLink: 'Send me a sign-in link',
    usePassword: 'Use my password',
    recordings: 'Your recordings are never kept.',
    yourData: 'Your data',
    language: 'Language: {{languageName}}',
  },
  signedOut: {
    unauthorized: {
      title: 'Your session has expired',
      message: 'Sign in again. Your results are safe on this phone.',
    },
    account_deleted: {
      title: 'Your account was deleted',
      message: 'Its data is gone from this phone.',
    },
  },
  email: {
    label: 'E-mail address',
    invalid: 'Enter an address like name@example.com.',
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'Tap the link or type the code sent to',
    label: 'Six-digit code',
    hint: 'It works for 15 minutes. No e-mail? Look in your spam folder.',
    incomplete: 'Enter all six digits.',
    wrong: 'That code is wrong or has expired. Try again, or ask for a new one.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'We sent a new code. Use the newest e-mail.',
  },
  link: {
    pending: {
      title: 'Signing you in',
      message: 'We’re checking your link.',
    },
    invalid: {
      title: 'This link no longer works',
      message: 'A link works once, for 15 minutes. Use the newest e-mail, or ask for a new link.',
    },
    failed: 'We couldn’t sign you in',
    switch: {
      title: 'Switch account?',
      message: 'You are signed in as {{currentEmail}}.\nThis link is for {{nextEmail}}.',
      confirm: 'Switch account',
      cancel: 'Keep my account',
    },
  },
  password: {
    label: 'Password',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{minLength}} characters',
    required: 'Enter your password.',
    tooShort: 'Use at least {{minLength}} characters.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
    forgot: 'Forgot password?',
    save: 'Save password',
  },
  passwordSignIn: {
    title: 'Sign in with your password',
  },
  passwordChange: {
    introduction: 'With a password, you can sign in without waiting for an e-mail.',
    wrongCurrent: 'That is not your current password.',
    confirmByEmail: 'Before we save your password, confirm that it’s you.',
    saved: {
      title: 'Password saved',
      message: 'Use it the next time you sign in. Any other phone must sign in again.',
    },
  },
} as const;
