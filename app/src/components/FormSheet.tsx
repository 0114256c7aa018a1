import type { ReactElement, ReactNode } from 'react';
import { askToDiscard } from './ConfirmSheet';
import Sheet from './Sheet';
import { closeSheet } from './sheets';
import SubmitBar, { type SubmitProps } from './SubmitBar';

interface Props extends SubmitProps {
  title: string;
  /** A lesser button under the main one. */
  secondary?: ReactNode;
  children?: ReactNode;
}

export default function FormSheet({ title, secondary, children, ...submit }: Props): ReactElement {
  return (
    <Sheet
      title={title}
      footer={
        <>
          <SubmitBar {...submit} />
          {secondary}
        </>
      }
      onDismiss={submit.form.dirty ? () => askToDiscard(closeSheet) : closeSheet}
    >
      {children}
    </Sheet>
  );
}
