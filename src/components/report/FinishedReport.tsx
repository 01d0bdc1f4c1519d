import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Button, ButtonRow, IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Screen } from '@/components/shared/Screen';
import { Warning } from '@/components/shared/Warning';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { PDF_MISSING, STORAGE_REFUSED, useFinishedReport } from '@/hooks/report/useFinishedReport';
import { useObservable } from '@/hooks/shared/useObservable';
import { nameOf } from '@/rules/shared/paths';
import { reopenVisit } from '@/services/report/signatures';
import { GUTTER } from '@/theme/metrics';
import type { Navigation } from '@/types/navigation.types';
import type { VisitRecord } from '@/types/visit.types';
import { HtmlPages } from './HtmlPages';

const sizeText = (bytes: number): string =>
  bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;

export function FinishedReport({ record, pdfPath }: { record: VisitRecord; pdfPath: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { copies, visits } = useServices();
  const { attempt } = useNotices();
  const report = useFinishedReport(record, pdfPath);
  const [isAsking, setIsAsking] = useState(false);
  // iOS cannot show a sheet or a dialog while a prompt comes up, and the loser never settles.
  const isCopying = useObservable(copies.mayPrompt);
  const visitId = record.visit.id;

  const answerReopen = async (isConfirmed: boolean): Promise<void> => {
    setIsAsking(false);
    if (isConfirmed && (await attempt('reopen the visit', () => reopenVisit(visits, visitId)))) {
      navigation.replace('VisitForm', { visitId });
    }
  };

  return (
    <Screen
      title="Report"
      onBack={() => navigation.popTo('Visits')}
      headerEnd={
        <>
          <Pill tone="good">Finalized</Pill>
          <IconButton
            label="View photos"
            icon="photo-library"
            onPress={() => navigation.navigate('Review', { visitId })}
          />
        </>
      }
      footer={
        <>
          <ButtonRow>
            <Button label="Reopen as draft" disabled={isCopying} onPress={() => setIsAsking(true)} />
            <Button label="Save to storage" disabled={isCopying} onPress={report.save} />
          </ButtonRow>
          <Button label="Share" kind="main" icon="share" disabled={isCopying} onPress={report.share} />
        </>
      }
    >
      <View style={styles.body}>
        <Label size={13} color="detail">
          {[nameOf(pdfPath), report.bytes && sizeText(report.bytes)].filter(Boolean).join(' · ')}
        </Label>
        {isCopying && (
          <Label size={13} color="detail">
            Copying the photos and the PDF to storage…
          </Label>
        )}
        {report.bytes === null && <Warning text={PDF_MISSING} />}
        {report.isOnlyPrivate && <Warning text={STORAGE_REFUSED} />}
        {report.html && <HtmlPages html={report.html} />}
      </View>
      {isAsking && (
        <ConfirmDialog
          title="Reopen this visit?"
          text="The PDF will be replaced when you generate it again; the old file stays in storage. The signature will be cleared, so that it does not sign changed content."
          confirmLabel="Reopen as draft"
          onAnswer={answerReopen}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 8, paddingHorizontal: GUTTER },
});
