import { browserLocalPersistence } from 'firebase/auth';

import { registerApp } from '@/app/registerApp';
import { i18n } from '@/locales/i18n';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { FakeBilling } from '@/test/fakes/FakeBilling';

import { DEV_OPERATOR } from '../devOperator';
import { connectToEmulators } from '../phone/connectToEmulators';
import { PORT_OFFSETS } from '../ports';
import { browserConnectivity } from './adapters/browserConnectivity';
import { createPreviewServices } from './createPreviewServices';

const portBase = Number(location.port) - PORT_OFFSETS.preview;
const clients = connectToEmulators(location.hostname, portBase, browserLocalPersistence);
const services = {
  ...createPreviewServices(),
  ...createFirebaseServices(clients, browserConnectivity),
  billing: new FakeBilling(),
  operator: DEV_OPERATOR,
};

// Controls for end-to-end tests and screenshots. The Auth emulator accepts JSON as a custom token.
Object.assign(window, {
  billing: services.billing,
  signInAs: (uid: string) => services.auth.signInWithToken(JSON.stringify({ uid })),
  changeLanguage: (language: string) => void i18n.changeLanguage(language),
});

// A phone draws no focus outline around a text input, grows a multiline input with its text, and
// applies a switch's `thumbColor` in both states.
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    input, textarea { outline: none }
    textarea { field-sizing: content }
    div:has(+ input[role=switch]) { background-color: white !important }
  </style>`,
);

registerApp(services);
