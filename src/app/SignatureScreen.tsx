import { useRef, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { OpenWarnings } from '@/components/report/OpenWarnings';
import { SignaturePad } from '@/components/report/SignaturePad';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Field, type FieldHandle } from '@/components/shared/Field';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { Warning } from '@/components/shared/Warning';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSignature } from '@/hooks/report/useSignature';

function Signature({ navigation, record }: VisitScreenProps<'Signature'>): ReactNode {
  const { reports } = useServices();
  const { notify } = useNotices();
  const signature = useSignature(record);
  const signerField = useRef<FieldHandle>(null);
  const [isAsking, setIsAsking] = useState(false);
  const visitId = record.visit.id;

  const saveIfNamed = async (): Promise<boolean> => {
    if (!signature.signerProblem) return signature.save();
    signerField.current?.focus();
    return false;
  };
  const save = async (): Promise<void> => {
    if (!signature.hasInk) notify('The pad is empty. Sign first, or Skip.');
    else if (await saveIfNamed()) notify('Signature saved');
  };
  const generateAfter = async (step: () => Promise<boolean>): Promise<void> => {
    if (!(await step())) return;
    reports.finalize(visitId);
    navigation.navigate('Report', { visitId });
  };
  const answerSkip = (isConfirmed: boolean): void => {
    setIsAsking(false);
    if (isConfirmed) generateAfter(signature.clear);
  };

  return (
    <Screen
      title="Signature"
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button label="Skip" onPress={() => (signature.hasInk ? setIsAsking(true) : answerSkip(true))} />
          <Button label="Generate PDF" kind="main" onPress={() => generateAfter(saveIfNamed)} />
        </ButtonRow>
      }
    >
      <ScrollingBody>
        {signature.whyEmpty ? (
          <Warning text={signature.whyEmpty} />
        ) : (
          <Label color="muted">Sign in the box with a finger.</Label>
        )}
        <SignaturePad ink={signature.ink} onDraw={signature.draw} />
        <ButtonRow>
          <Button label="Clear" onPress={signature.clear} />
          <Button label="Save" onPress={save} />
        </ButtonRow>
        {/* Below the pad, so that a check which ends in mid-stroke does not move it. */}
        <OpenWarnings record={record} onOpen={() => navigation.popTo('Review', { visitId })} />
        <Field
          ref={signerField}
          label="Signer name"
          autoCapitalize="words"
          autoCorrect={false}
          value={signature.signer}
          problem={signature.signerProblem}
          onChangeText={signature.changeSigner}
        />
      </ScrollingBody>
      {isAsking && (
        <ConfirmDialog
          title="Skip the signature?"
          text="The signature on the pad will be cleared, and the report will say “Not signed”."
          confirmLabel="Skip"
          isDestructive
          onAnswer={answerSkip}
        />
      )}
    </Screen>
  );
}

export const SignatureScreen = visitScreen(Signature, { needsDraft: true });
