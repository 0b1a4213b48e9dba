import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/buttons/ActionButton';
import {LeaveGuard} from '@/components/forms/LeaveGuard';
import {Footer} from '@/components/layout/Footer';
import {Page} from '@/components/layout/Page';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import type {SchemaForm} from '@/hooks/useSchemaForm';

/** A scrolling form over a Save button that stays in view. */
export const FormPage = ({
  form,
  children,
}: PropsWithChildren<{form: SchemaForm}>) => {
  const {t} = useTranslation();
  // The marked input may have scrolled out of sight.
  const invalid = form.submitCount > 0 && !form.isValid;
  return (
    <>
      <Page>{children}</Page>
      <Footer>
        <ErrorMessage error={invalid ? t('common.invalid.form') : form.error} />
        <ActionButton
          kind="main"
          label={t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Footer>
      <LeaveGuard unsaved={form.dirty && !form.isSubmitting} />
    </>
  );
};
