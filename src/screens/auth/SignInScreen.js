import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import CodeStep from '../../components/auth/CodeStep';
import EmailStep from '../../components/auth/EmailStep';
import { useSendSignInCodeMutation, useVerifySignInCodeMutation } from '../../store/api/authApi';
import { startSession } from '../../store/slices/sessionSlice';

export default function SignInScreen() {
  const { language } = useTranslation().i18n;
  const dispatch = useDispatch();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [email, setEmail] = useState(null);

  async function sendCode(address) {
    await sendSignInCode({ email: address, language }).unwrap();
    setEmail(address);
  }

  async function verifyCode(code) {
    const tokens = await verifySignInCode({ email, code, language }).unwrap();
    await dispatch(startSession(tokens));
  }

  if (!email) {
    return <EmailStep onSendCode={sendCode} />;
  }
  return (
    <CodeStep
      email={email}
      onVerifyCode={verifyCode}
      onResendCode={() => sendCode(email)}
      onChangeEmail={() => setEmail(null)}
    />
  );
}
