export const signIn = {
  welcome: {
    headline: 'Money,\nsaid and done.',
    message: 'Send, split and save in nine currencies. Just say what you need.',
    exampleRequest: 'Send Alex 50 dollars',
    exampleName: 'Alex',
    exampleReply: 'Sent to Alex',
    start: 'Continue with email',
  },
  email: {
    title: 'What’s your email?',
    message: 'We’ll send you a code to sign in, or to open your account if you’re new.',
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address like you@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the six-digit code we sent to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'We sent you a new code',
  },
} as const;
