import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { askToDiscard } from './ConfirmSheet';
import Page from './Page';
import SubmitBar, { type SubmitProps } from './SubmitBar';

interface Props extends SubmitProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

export default function FormPage({ title, onBack, children, ...submit }: Props): ReactElement {
  const navigation = useNavigation();
  usePreventRemove(submit.form.dirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (submit.form.justSaved()) leave();
    else askToDiscard(leave);
  });
  return (
    <Page title={title} body="form" onBack={onBack} footer={<SubmitBar {...submit} />}>
      {children}
    </Page>
  );
}
