import { useLayout } from '../../hooks/useLayout';
import { Body, Footer } from '../layout/Screen';
import { Column } from '../ui';
import { Form, FormError, SubmitButton } from './Form';

/** A full-screen form. The footer holds a button labelled `submitLabel`, or custom `buttons`. */
export function FormBody({
  form,
  submitLabel,
  buttons = <SubmitButton label={submitLabel} />,
  children,
}) {
  const { isWide } = useLayout();
  return (
    <Form form={form}>
      <Body refreshable={false} fitContent={isWide}>
        <Column gap="lg">{children}</Column>
      </Body>
      <Footer>
        <FormError />
        {buttons}
      </Footer>
    </Form>
  );
}
