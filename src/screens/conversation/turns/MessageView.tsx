import type { Message } from '@binnacle/protocol';
import { memo, type ReactElement } from 'react';
import { Banner } from '../../../components';
import { MessageAttachments } from '../../attachments/MessageAttachments';
import { Answer } from './Answer';
import { Question } from './Question';

/** Memoised, so that a run's events redraw only its own answer. */
export const MessageView = memo(function MessageOfRole({
  message,
}: {
  message: Message;
}): ReactElement {
  switch (message.role) {
    case 'user':
      return (
        <>
          <MessageAttachments message={message} />
          <Question text={message.text} />
        </>
      );
    case 'assistant':
      return <Answer message={message} />;
    case 'system':
      return <Banner message={message.text} />;
  }
});
