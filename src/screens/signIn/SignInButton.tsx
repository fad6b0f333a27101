import { SIGN_OUT_MESSAGES } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, Button } from '../../components';
import { useServices } from '../../services';

/** The one button, under whatever explains why it is needed again. */
export function SignInButton(): ReactElement {
  const { status, ended, signInError, signIn } = useStore(
    useServices().session,
  );
  return (
    <>
      {signInError !== undefined && (
        <Banner tone="danger" message={signInError} />
      )}
      {!signInError &&
        ended &&
        ended.reason !== 'chosen' &&
        status === 'signed_out' && (
          <Banner message={SIGN_OUT_MESSAGES[ended.reason]} />
        )}
      <Button
        label={signInError ? 'Retry' : 'Continue with identity provider'}
        busy={status === 'signing_in'}
        onPress={signIn}
      />
    </>
  );
}
