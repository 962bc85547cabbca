import { useState } from 'react';

import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useSignIn } from '@/hooks/account/useSignIn';

import { CodeScreen } from './CodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The step follows stored state, so that the code screen survives a restart while the user is in the mail app. */
export function SignInScreen() {
  const deviceStore = useDeviceStore();
  const pendingSignIn = useDeviceState('pendingSignIn');
  const signIn = useSignIn();
  const [previousEmail, setPreviousEmail] = useState('');
  if (!pendingSignIn) return <WelcomeScreen initialEmail={previousEmail} />;

  const changeAddress = () => {
    setPreviousEmail(pendingSignIn.email);
    deviceStore.setState({ pendingSignIn: null });
  };
  return (
    <CodeScreen {...pendingSignIn} {...signIn} purpose="signIn" onChangeAddress={changeAddress} />
  );
}
