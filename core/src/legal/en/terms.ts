export const ENGLISH_TERMS = {
  title: 'Terms of use',
  headline: 'The house rules',
  intro:
    'These terms apply between you and us. You accept them when you sign in, or when the app asks you to.',
  topics: {
    service: {
      title: 'What Inkfold is',
      text: 'Inkfold lets a group write a private newspaper together. Using it is free; paid plans add to it.\n\nYour account is for you alone. If you are under 16, you need a parent’s permission.',
    },
    content: {
      title: 'Your posts stay yours',
      text: 'You keep all rights to your texts and photos. You allow us to store and typeset them, and to deliver them to the members and readers of your paper, who may save, print and pass on its issues. We use them for nothing else.\n\nSend only what you have the right to share, and ask people before you print something private about them.',
    },
    conduct: {
      title: 'What is not allowed',
      text: 'There is no tolerance for objectionable content or abusive behaviour. Don’t send anything illegal, and no threats, harassment, hate, pornography, glorified violence or spam. Don’t pose as someone else, and don’t try to get into papers or accounts that aren’t yours.',
    },
    reports: {
      title: 'Reporting and blocking',
      text: 'Tap a post, letter or answer in the paper to report it or to block the member who wrote it. It is hidden for you at once.\n\nA report goes to the paper’s editors. It also reaches us if you ask for that, or if it is about the only editor. For anything else, write to the address below.\n\nWe aim to look at every report within 24 hours. We remove what breaks these terms, and may remove its author from the paper. If you think we got it wrong, write to us and we will look again.',
    },
    plans: {
      title: 'Paid plans',
      text: 'You buy a plan from the App Store or Google Play, at the price and on the terms shown there. A subscription renews until you cancel it in that store, which also handles refunds. When a plan ends, the paper returns to the free limits.',
    },
    ending: {
      title: 'Leaving',
      text: 'You can delete your account at any time, in Settings or on our website. We may end an account that seriously or repeatedly breaks these terms.',
    },
    liability: {
      title: 'What we answer for',
      text: 'We work to keep Inkfold running, but can’t promise that it is never interrupted. Save a PDF of any issue you want to keep for good.\n\nMembers are responsible for what they write. We are liable as the law provides, and nothing here limits your rights as a consumer.',
    },
  },
  operator: {
    title: 'Who we are',
    text: 'Inkfold is run by:',
    contact: 'Write to us',
  },
};
