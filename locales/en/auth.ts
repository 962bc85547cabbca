export const auth = {
  tagline: 'A real newspaper, written by your people. Out at your own pace.',
  invited: 'You have been invited. Sign in to join the paper.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter your email address, like name@example.com.',
  sendCode: 'Send me a code',
  termsNotice: 'By continuing, you accept our',
  terms: 'terms of use.',
  newTerms: {
    message: 'Please read and accept our new terms of use.',
    accept: 'Accept the terms',
  },
  sample: 'Leaf through a sample issue',
  privacy: 'No ads. No tracking. Only your circle reads it.',
  code: {
    sent: {
      title: 'Check your email',
      message: 'We sent a six-digit code to {{email}}. It is valid for 10 minutes.',
    },
    earlier: {
      title: 'No new code yet',
      message:
        'We had only just sent one to {{email}}. Enter that code if you haven’t used it, or ask for a new one below.',
    },
    expired: {
      title: 'Your code has expired',
      message: 'The code we sent to {{email}} was valid for 10 minutes.',
    },
    signIn: {
      label: 'Sign-in code',
      submit: 'Sign in',
      changeAddress: 'Change address',
    },
    emailChange: {
      label: 'Confirmation code',
      submit: 'Confirm address',
      changeAddress: 'Use another address',
    },
    incomplete: 'The code has six digits.',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  name: {
    title: 'What should we call you?',
    message: 'Your name is printed with everything you write.',
    label: 'Your name',
    placeholder: 'Anna, or Grandma Ruth',
    byline: 'By {{name}}',
    bylinePlaceholder: 'you',
    newAccount: 'This is a new account for {{email}}.',
    otherAddress: 'Use another address',
    sampleHeadline: 'New Writer Joins the Paper',
  },
};
