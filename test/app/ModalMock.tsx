import { createElement, useEffect, useState } from 'react';

/** Set `isBlocked` to simulate UIKit ignoring a presentation. */
export const modalPresentation = { isBlocked: false };

/** Replaces the preset's Modal mock, which never calls `onShow`. */
export default function ModalMock({ onShow, ...props }) {
  const [isPresented] = useState(!modalPresentation.isBlocked);
  useEffect(() => {
    if (isPresented) {
      onShow?.();
    }
  }, [isPresented, onShow]);
  return isPresented ? createElement('Modal', props) : null;
}
