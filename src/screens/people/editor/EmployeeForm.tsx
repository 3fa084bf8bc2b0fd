import { type ReactElement, useRef } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { useEmployeeForm } from '../../../hooks/people/useEmployeeForm';
import { useErrorText } from '../../../hooks/useErrorText';
import type { EmployeeResponse } from '../../../redux/api/generatedApi';
import { toApiError } from '../../../services/api/apiError';
import type { EmployeeFormValues } from '../../../services/employee/employeeForm';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { ClockingSection } from './ClockingSection';
import { DetailsSection } from './DetailsSection';
import { ErasureActions } from './ErasureActions';

const SERVER_CHECKED_FIELDS = ['name', 'number', 'department', 'email'] as const;

export function EmployeeForm({ employee }: { employee: EmployeeResponse | null }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const getErrorText = useErrorText('people');
  const showToast = useToast();
  const { isWide } = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  const { form, saveEmployee } = useEmployeeForm(employee);
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(
    Object.values(dirtyFields).flat().some(Boolean),
  );

  async function submitValues(values: EmployeeFormValues): Promise<void> {
    try {
      const { name } = await saveEmployee(values);
      showToast(employee ? t('editor.saved') : t('editor.added', { name }));
      leaveScreen();
    } catch (error) {
      showSaveError(error);
    }
  }

  function showSaveError(error: unknown): void {
    const { code, field } = toApiError(error);
    const fieldName = SERVER_CHECKED_FIELDS.find(name => name === field);
    if (fieldName) {
      const message = code === 'validationFailed' ? t('validation.refused') : getErrorText(error);
      form.setError(fieldName, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message: getErrorText(error) });
    }
  }

  // The form focuses an invalid text field itself. Consent and captures take no focus.
  function revealErrors(fieldErrors: FieldErrors<EmployeeFormValues>): void {
    if (Object.keys(fieldErrors).every(name => name === 'hasConsent' || name === 'captures')) {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    }
  }

  const saveButton = (
    <Button
      label={t('common:actions.save')}
      isLoading={isSubmitting}
      onPress={() => void form.handleSubmit(submitValues, revealErrors)()}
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
        title={t(employee ? 'editor.editTitle' : 'editor.addTitle')}
        actions={isWide && saveButton}
        footer={!isWide && saveButton}
      >
        {errors.root?.message !== undefined && <Banner message={errors.root.message} />}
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
  sections: { gap: 32 },
  columns: { flexDirection: 'row' },
  section: { gap: 16 },
  column: { flex: 1 },
});
