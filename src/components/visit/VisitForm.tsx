import { useNavigation } from '@react-navigation/native';
import { Fragment, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Chips } from '@/components/shared/Chips';
import type { FieldHandle } from '@/components/shared/Field';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { useNotices } from '@/contexts/NoticeContext';
import { useVisitForm } from '@/hooks/visit/useVisitForm';
import { FIELD_NAMES, type FieldName } from '@/rules/visit/visitFields';
import type { Navigation } from '@/types/navigation.types';
import type { Visit } from '@/types/visit.types';
import { VisitField } from './VisitField';

export function VisitForm({ visitId, stored }: { visitId: string; stored?: Visit }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { notify } = useNotices();
  const form = useVisitForm(visitId, stored);
  const inputs = useRef<Partial<Record<FieldName, FieldHandle | null>>>({});
  const focus = (name: FieldName | undefined): void => name && inputs.current[name]?.focus();

  const saveDraft = async (): Promise<void> => {
    if (!(await form.save())) return;
    notify('Draft saved');
    navigation.popTo('Visits');
  };
  const next = async (): Promise<void> => {
    const invalid = form.check();
    if (invalid) return focus(invalid);
    Keyboard.dismiss();
    if ((await form.save()) && navigation.isFocused()) navigation.navigate('Camera', { visitId });
  };

  return (
    <Screen
      title="Visit details"
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button label="Save Draft" onPress={saveDraft} />
          <Button label="Next" kind="main" onPress={next} />
        </ButtonRow>
      }
    >
      <ScrollingBody>
        {FIELD_NAMES.map((name, index) => (
          <Fragment key={name}>
            <VisitField
              name={name}
              ref={(input) => void (inputs.current[name] = input)}
              value={form.fields[name]}
              problem={form.problemOf(name)}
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
