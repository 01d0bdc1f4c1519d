import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenWarnings } from '@/components/report/OpenWarnings';
import { SignaturePad } from '@/components/report/SignaturePad';
import { UnsignedDialog } from '@/components/report/UnsignedDialog';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Field, type FieldHandle } from '@/components/shared/Field';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { Warning } from '@/components/shared/Warning';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAfterStamps } from '@/hooks/report/useAfterStamps';
import { useSignature } from '@/hooks/report/useSignature';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { VISIT_FIELDS } from '@/rules/visit/visitFields';
import { GUTTER } from '@/theme/metrics';
import type { Signing } from '@/types/report.types';

const TOO_SMALL = 'The ink is too small to count as a signature.';

function Signature({ navigation, record }: VisitScreenProps<'Signature'>): ReactNode {
  const { reports } = useServices();
  const { notify } = useNotices();
  const signature = useSignature(record);
  const signerField = useRef<FieldHandle>(null);
  const [question, setQuestion] = useState<string | null>(null);
  const visitId = record.visit.id;
  // At full width the pad is taller than a phone on its side, and a finger on it cannot scroll.
  const isWide = useIsWide();
  const half = [styles.part, isWide && styles.half];
  useEffect(() => reports.prepare(visitId), [reports, visitId]);

  const saveIfNamed = async (): Promise<boolean> => {
    if (!signature.signerProblem) return signature.save();
    signerField.current?.focus();
    return false;
  };
  const save = async (): Promise<void> => {
    if (!signature.hasInk) notify(`${signature.ink ? TOO_SMALL : 'The pad is empty.'} Sign first, or Skip.`);
    else if (await saveIfNamed()) notify('Signature saved');
  };
  const generateAs = async (signing: Signing): Promise<void> => {
    if (!(await (signing === 'signed' ? saveIfNamed() : signature.clear()))) return;
    reports.finalize(visitId, signing);
    navigation.navigate('Report', { visitId });
  };
  const answerSkip = (isConfirmed: boolean): void => {
    setQuestion(null);
    if (isConfirmed) generateAs('unsigned');
  };
  const generate = (): void => {
    const whyUnsigned = signature.ink ? TOO_SMALL : signature.whyEmpty;
    if (signature.hasInk) generateAs('signed');
    else if (whyUnsigned) setQuestion(whyUnsigned);
    else generateAs('unsigned');
  };
  // A photo's address comes with its first stamp, and is part of what is signed.
  const stamped = useAfterStamps(record, signature.hasInk, { save, generate });
  const skip = (): void => {
    stamped.cancel();
    if (signature.hasInk) setQuestion('The signature on the pad would be cleared.');
    else generateAs('unsigned');
  };
  const clear = (): void => {
    stamped.cancel();
    signature.clear();
  };

  return (
    <Screen
      title="Signature"
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button label="Skip" onPress={skip} />
          <Button label="Generate PDF" kind="main" onPress={() => stamped.run('generate')} />
        </ButtonRow>
      }
    >
      <ScrollingBody>
        <View style={[styles.part, isWide && styles.beside]}>
          <View style={half}>
            <Label color="muted" maxFontSizeMultiplier={isWide ? 1.3 : undefined}>
              Sign in the box with a finger.
            </Label>
            <SignaturePad ink={signature.ink} onDraw={signature.draw} />
          </View>
          <View style={half}>
            {/* After the pad, so that words which come or go in mid-stroke do not move it. */}
            {signature.whyEmpty && <Warning text={signature.whyEmpty} />}
            {stamped.isWaiting && <Label role="status">Finishing the stamps, which are signed too…</Label>}
            <ButtonRow>
              <Button label="Clear" onPress={clear} />
              <Button label="Save" onPress={() => stamped.run('save')} />
            </ButtonRow>
            <OpenWarnings record={record} onOpen={() => navigation.popTo('Review', { visitId })} />
            <Field
              ref={signerField}
              label="Signer name"
              limit={VISIT_FIELDS.inspectorName.max}
              autoCapitalize="words"
              autoCorrect={false}
              value={signature.signer}
              problem={signature.signerProblem}
              onChangeText={signature.changeSigner}
            />
          </View>
        </View>
      </ScrollingBody>
      {question && <UnsignedDialog reason={question} onAnswer={answerSkip} />}
    </Screen>
  );
}

export const SignatureScreen = visitScreen(Signature, { needsDraft: true });

const styles = StyleSheet.create({
  part: { gap: GUTTER },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
