import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { useEmployeeForm } from '../../../hooks/people/useEmployeeForm';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCurrentSite } from '../../../hooks/useSession';
import type { EmployeeResponse } from '../../../redux/api/generatedApi';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { ClockingSection } from './ClockingSection';
import { DetailsSection } from './DetailsSection';
import { ErasureActions } from './ErasureActions';

export function EmployeeForm({ employee }: { employee: EmployeeResponse | null }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const site = useCurrentSite();
  const showToast = useToast();
  const { isWide } = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  const { form, saveEmployee } = useEmployeeForm(employee);
  const { dirtyFields, errors, submitCount } = form.formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(
    Object.values(dirtyFields).flat().some(Boolean),
  );

  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'people', async values => {
    const { name } = await saveEmployee(values);
    showToast(employee ? t('editor.saved') : t('editor.added', { name }));
    leaveScreen();
  });

  // The form focuses an invalid text field itself. Consent and captures take no focus.
  const revealError = useEffectEvent(() => {
    if (Object.keys(errors).length === 1 && (errors.hasConsent || errors.captures)) {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    }
  });
  useEffect(() => revealError(), [submitCount]);

  const saveButton = (
    <Button
      label={t('common:actions.save')}
      isLoading={isSubmitting}
      onPress={submitForm}
      style={styles.saveButton}
    />
  );
  const erasureActions = employee && (
    <ErasureActions
      employee={employee}
      onWithdrawn={() => form.resetField('captures')}
      onDeleted={leaveScreen}
    />
  );

  return (
    <FormProvider {...form}>
      <StackScreen
        width={isWide ? 'wide' : 'form'}
        eyebrow={site.name}
        title={t(employee ? 'editor.editTitle' : 'editor.addTitle')}
        actions={isWide && saveButton}
        footer={!isWide && saveButton}
      >
        {errorText !== undefined && <Banner message={errorText} />}
        <ScrollColumn ref={scrollRef}>
          {employee?.consentAt === null && (
            <Banner
              tone="warning"
              message={t('editor.notEnrolledNotice')}
              detail={t('editor.notEnrolledDetail')}
            />
          )}
          <View style={[styles.sections, isWide && styles.columns]}>
            <View style={[styles.section, isWide && styles.column]}>
              <DetailsSection />
            </View>
            <View style={[styles.section, isWide && styles.column]}>
              <ClockingSection employee={employee} />
              {erasureActions}
            </View>
          </View>
        </ScrollColumn>
        {discardSheet}
      </StackScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 160 },
  sections: { gap: 32, paddingTop: 8 },
  columns: { flexDirection: 'row' },
  section: { gap: 16 },
  column: { flex: 1 },
});
