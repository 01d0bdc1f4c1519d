import type { ReactNode } from 'react';
import { SignaturePad } from '@/components/report/SignaturePad';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Label } from '@/components/shared/Label';
import { Screen } from '@/components/shared/Screen';
import { ScrollingBody } from '@/components/shared/ScrollingBody';
import { visitScreen, type VisitScreenProps } from '@/components/visit/VisitGate';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSignature } from '@/hooks/report/useSignature';
import { isSigned } from '@/rules/report/signature';

function Signature({ navigation, record }: VisitScreenProps<'Signature'>): ReactNode {
  const { reports } = useServices();
  const { notify } = useNotices();
  const signature = useSignature(record.visit);
  const visitId = record.visit.id;

  const generateAfter = async (step: () => Promise<boolean>): Promise<void> => {
    if (!(await step())) return;

    reports.finalize(visitId);
    navigation.navigate('Report', { visitId });
  };
  const save = async (): Promise<void> => {
    if (!isSigned(signature.ink)) notify('The pad is empty. Sign first, or Skip.');
    else if (await signature.save()) notify('Signature saved');
  };

  return (
    <Screen
      title="Signature"
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button label="Skip" onPress={() => generateAfter(signature.clear)} />
          <Button label="Generate PDF" kind="main" onPress={() => generateAfter(signature.save)} />
        </ButtonRow>
      }
    >
      <ScrollingBody>
        <Label color="muted">Sign in the box with a finger.</Label>
        <SignaturePad ink={signature.ink} onDraw={signature.draw} />
        <ButtonRow>
          <Button label="Clear" onPress={signature.clear} />
          <Button label="Save" onPress={save} />
        </ButtonRow>
        <Field
          label="Signer name"
          autoCapitalize="words"
          autoCorrect={false}
          value={signature.signer}
          problem={signature.signerProblem}
          onChangeText={signature.changeSigner}
        />
      </ScrollingBody>
    </Screen>
  );
}

export const SignatureScreen = visitScreen(Signature, { needsDraft: true });
