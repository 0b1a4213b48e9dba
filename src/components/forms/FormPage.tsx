import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '@/components/buttons/ActionButton';
import {LeaveGuard} from '@/components/forms/LeaveGuard';
import {Page, pageStyles} from '@/components/layout/Page';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import type {SchemaForm} from '@/hooks/useSchemaForm';
import {space} from '@/theme';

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
      <View style={[pageStyles.content, styles.footer]}>
        <ErrorMessage error={invalid ? t('common.invalid.form') : form.error} />
        <ActionButton
          kind="main"
          label={t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
      <LeaveGuard form={form} />
    </>
  );
};

const styles = StyleSheet.create({
  footer: {paddingVertical: space.s, gap: space.s},
});
