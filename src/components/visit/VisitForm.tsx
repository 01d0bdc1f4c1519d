import { Fragment, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { EarlierPdfs } from '@/components/report/EarlierPdfs';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Chips } from '@/components/shared/Chips';
import type { FieldHandle } from '@/components/shared/Field';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { useNotices } from '@/contexts/NoticeContext';
import { useSystemSheet } from '@/hooks/shared/useSystemSheet';
import { useVisitForm } from '@/hooks/visit/useVisitForm';
import { livePhotos } from '@/rules/review/slots';
import { FIELD_NAMES, type FieldName } from '@/rules/visit/visitFields';
import { GUTTER } from '@/theme/metrics';
import type { ScreenProps } from '@/types/navigation.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { LinkEndedWarning } from './LinkEndedWarning';
import { RepeatNote } from './RepeatNote';
import { VisitField } from './VisitField';

/** `record` is absent until a new visit is stored. `repeated` is the visit that it starts from. */
type VisitFormProps = ScreenProps<'VisitForm'> & { record?: VisitRecord; repeated?: Visit };

export function VisitForm({ navigation, route, record, repeated }: VisitFormProps): ReactNode {
  const { visitId, isNew, from } = route.params;
  const { notifyAhead } = useNotices();
  const form = useVisitForm(visitId, record?.visit, Boolean(isNew), repeated);
  const openSheet = useSystemSheet();
  const inputs = useRef<Partial<Record<FieldName, FieldHandle | null>>>({});
  const focus = (name: FieldName | undefined): void => name && inputs.current[name]?.focus();

  const returnToReview = (): void => navigation.popTo('Review', { visitId });
  /** Resolves to whether the form may be left. */
  const save = async (): Promise<boolean> => {
    if (!(await form.save()) || !navigation.isFocused()) return false;
    if (isNew) navigation.setParams({ isNew: undefined });
    return true;
  };
  const saveDraft = async (): Promise<void> => {
    if (!(await save())) return;
    notifyAhead('Draft saved');
    if (from) returnToReview();
    else navigation.popTo('Visits');
  };
  const proceedTo = async (screen: 'Camera' | 'Review'): Promise<void> => {
    const invalid = form.check();
    if (invalid) return focus(invalid);
    Keyboard.dismiss();
    if (!(await save())) return;
    if (from) returnToReview();
    else navigation.navigate(screen, { visitId });
  };

  return (
    <Screen
      title="Visit details"
      onBack={from ? returnToReview : navigation.goBack}
      headerEnd={
        record?.photos[0] && (
          <Button
            label={`Photos (${livePhotos(record.photos).length})`}
            style={styles.photos}
            onPress={() => proceedTo('Review')}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button label="Save Draft" onPress={saveDraft} />
          <Button label="Next" kind="main" onPress={() => proceedTo('Camera')} />
        </ButtonRow>
      }
    >
      <ScrollingBody>
        {record && !isNew && <EarlierPdfs visit={record.visit} openSheet={openSheet} />}
        <RepeatNote record={record} repeated={repeated} />
        {FIELD_NAMES.map((name, index) => (
          <Fragment key={name}>
            <VisitField
              name={name}
              ref={(input) => void (inputs.current[name] = input)}
              value={form.fields[name]}
              problem={form.problemOf(name)}
              below={name === 'loanAccountNo' && record && <LinkEndedWarning visit={record.visit} />}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={(text) => form.change(name, text)}
              onBlur={() => form.leave(name)}
              onSubmitEditing={() => focus(FIELD_NAMES[index + 1])}
            />
            {name === 'activity' && (
              <Chips
                labels={form.recentActivities}
                typed={form.fields.activity}
                onPick={(label) => form.change(name, label)}
              />
            )}
          </Fragment>
        ))}
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: {
    minWidth: 0,
    maxWidth: '50%',
    flexGrow: 0,
    marginVertical: 4,
    marginRight: GUTTER - 4,
    paddingHorizontal: 12,
  },
});
