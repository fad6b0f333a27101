import { SIGN_OUT_MESSAGES } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, Button } from '../../components';
import { useServices } from '../../services';

/** The sign-in button, below the last error or the reason that the session ended. */
export function SignInButton(): ReactElement {
  const { session, platform } = useServices();
  const { status, ended, signInError, signIn, cancelSignIn } =
    useStore(session);
  // In split screen the app stays active, so no AppState event reports a closed browser.
  const canCancel =
    status === 'signing_in' && ['ios', 'android'].includes(platform.kind);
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
      {canCancel && (
        <Button variant="secondary" label="Cancel" onPress={cancelSignIn} />
      )}
    </>
  );
}
