import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, ButtonRow } from '@/components/shared/Button';
import { Explanation } from '@/components/shared/Explanation';
import { Screen } from '@/components/shared/Screen';
import { Warning } from '@/components/shared/Warning';
import { useServices } from '@/contexts/ServicesContext';
import { usePhotoActions } from '@/hooks/review/usePhotoActions';
import { useObservable } from '@/hooks/shared/useObservable';
import { useSpaceAdvice } from '@/hooks/shared/useSpaceAdvice';
import { useSystemSheet } from '@/hooks/shared/useSystemSheet';
import { lapseText } from '@/rules/report/signedContent';
import { livePhotos } from '@/rules/review/slots';
import { fieldsOf, firstInvalidField } from '@/rules/visit/visitFields';
import { FREE_UP_SPACE } from '@/services/shared/failures';
import { palette } from '@/theme/colors';
import type { Navigation } from '@/types/navigation.types';
import type { VisitRecord } from '@/types/visit.types';
import { EarlierPdfs } from './EarlierPdfs';
import { UnsignedDialog } from './UnsignedDialog';

const STEPS = { stamping: 'Step 1 of 2: finishing the stamps', printing: 'Step 2 of 2: writing the PDF' };

/** The report of a draft: being made, failed, or interrupted. */
export function UnfinishedReport({ record }: { record: VisitRecord }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { reports } = useServices();
  const { remove } = usePhotoActions();
  const openSheet = useSystemSheet();
  const [isAsking, setIsAsking] = useState(false);
  const visitId = record.visit.id;
  const progress = useObservable(reports.progress)[visitId];
  const spaceAdvice = useSpaceAdvice(progress?.step === 'failed' && progress.message.endsWith(FREE_UP_SPACE));

  if (progress && progress.step !== 'failed') {
    return (
      <Screen title="Report" onBack={navigation.goBack}>
        <Explanation icon="picture-as-pdf" title="Creating the report" text={STEPS[progress.step]}>
          <ActivityIndicator color={palette.detail} aria-label="Creating the report" />
        </Explanation>
      </Screen>
    );
  }
  const culprit = livePhotos(record.photos).find(({ id }) => id === progress?.photoId);
  const lapse = lapseText(record);
  const toReview = (): void => navigation.popTo('Review', { visitId });
  const generate = (): void => void (lapse ? setIsAsking(true) : reports.finalize(visitId));
  const answerSkip = (isConfirmed: boolean): void => {
    setIsAsking(false);
    if (isConfirmed) reports.finalize(visitId, 'unsigned');
  };
  return (
    <Screen
      title="Report"
      onBack={navigation.goBack}
      footer={<Button label="Generate PDF" kind="main" onPress={generate} />}
    >
      <Explanation
        icon="error-outline"
        title={progress?.message ?? 'There is no report yet'}
        text="The visit is still a draft, with everything in it."
      >
        {spaceAdvice && (
          <>
            <Warning text={spaceAdvice} />
            <Button label="Settings" onPress={() => navigation.navigate('Settings')} />
          </>
        )}
        {lapse && (
          <>
            <Warning text={lapse} />
            <Button label="Sign again" onPress={() => navigation.popTo('Signature', { visitId })} />
          </>
        )}
        {firstInvalidField(fieldsOf(record.visit)) && (
          <Button label="Edit details" onPress={() => navigation.popTo('VisitForm', { visitId })} />
        )}
        {culprit && (
          <ButtonRow>
            <Button label="Delete" kind="danger" onPress={() => remove(culprit).then(toReview)} />
            <Button
              label="Retake"
              onPress={() => {
                toReview();
                navigation.navigate('Retake', { visitId, lineageId: culprit.lineageId });
              }}
            />
          </ButtonRow>
        )}
        <EarlierPdfs visit={record.visit} openSheet={openSheet} />
      </Explanation>
      {isAsking && lapse && <UnsignedDialog reason={lapse} onAnswer={answerSkip} />}
    </Screen>
  );
}
