import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow, IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { Screen } from '@/components/shared/Screen';
import { Warning } from '@/components/shared/Warning';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { PDF_MISSING, useFinishedReport } from '@/hooks/report/useFinishedReport';
import { useIsWide } from '@/hooks/shared/useIsWide';
import { useObservable } from '@/hooks/shared/useObservable';
import { useSystemSheet } from '@/hooks/shared/useSystemSheet';
import { reopenVisit } from '@/services/report/signatures';
import { GUTTER } from '@/theme/metrics';
import type { Navigation } from '@/types/navigation.types';
import type { VisitRecord } from '@/types/visit.types';
import { EarlierPdfs } from './EarlierPdfs';
import { HtmlPages } from './HtmlPages';
import { PdfName } from './PdfName';
import { ReopenDialog } from './ReopenDialog';
import { SavedCopies } from './SavedCopies';
import { VisitAgainButton } from './VisitAgainButton';

const MAX_PAGE_ZOOM = 3;

export function FinishedReport({ record, pdfPath }: { record: VisitRecord; pdfPath: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const services = useServices();
  const { attempt } = useNotices();
  const visitId = record.visit.id;
  const openSheet = useSystemSheet();
  const { pdf, preview, ...report } = useFinishedReport(visitId, pdfPath, openSheet);
  const isWide = useIsWide();
  const [zoom, setZoom] = useState(1);
  const [isAsking, setIsAsking] = useState(false);
  // iOS cannot show a sheet or a dialog while a prompt comes up, and the loser never settles.
  const isCopying = useObservable(services.copies.mayPrompt);

  const answerReopen = async (isConfirmed: boolean): Promise<void> => {
    setIsAsking(false);
    if (isConfirmed && (await attempt('reopen the visit', () => reopenVisit(services, visitId)))) {
      navigation.replace('VisitForm', { visitId });
    }
  };

  const mainButtons = (
    <ButtonRow>
      <VisitAgainButton visitId={visitId} disabled={isCopying} />
      <Button label="Share" kind="main" icon="share" disabled={isCopying} onPress={report.share} />
    </ButtonRow>
  );
  const facts = (
    <>
      <View style={styles.row}>
        <PdfName path={pdfPath} bytes={pdf?.bytes} />
        <IconButton
          label="Zoom out"
          icon="zoom-out"
          repeatable
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          label="Zoom in"
          icon="zoom-in"
          repeatable
          disabled={zoom === MAX_PAGE_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
      {record.visit.signaturePath === null && <Warning size={13} text="This report is not signed." />}
      {pdf === null && <Warning size={13} text={PDF_MISSING} />}
      {pdf && preview?.caveats.map((text) => <Warning key={text} size={13} text={text} />)}
      {isCopying ? (
        <Label size={13} color="detail">
          Copying the photos and the PDF to storage…
        </Label>
      ) : (
        <SavedCopies record={record} onChangeFolder={report.changeFolder} />
      )}
      <EarlierPdfs visit={record.visit} openSheet={openSheet} disabled={isCopying} />
    </>
  );

  return (
    <Screen
      showsPhotos={isWide}
      title="Report"
      onBack={() => navigation.popTo('Visits')}
      headerEnd={
        <>
          <Pill tone="good" maxFontSizeMultiplier={isWide ? 1 : undefined}>
            Finalized
          </Pill>
          <IconButton
            label="View photos"
            icon="photo-library"
            onPress={() => navigation.navigate('Review', { visitId })}
          />
        </>
      }
      // The panel beside the pages scrolls, and would take Share out of sight.
      toolbar={isWide && <View style={styles.inPanel}>{mainButtons}</View>}
      details={isWide && <View style={[styles.factList, styles.inPanel]}>{facts}</View>}
      footer={
        <>
          <ButtonRow>
            <Button label="Reopen as draft" disabled={isCopying} onPress={() => setIsAsking(true)} />
            <Button label="Save to storage" disabled={isCopying} onPress={report.save} />
          </ButtonRow>
          {!isWide && mainButtons}
        </>
      }
    >
      <View style={styles.body}>
        {!isWide && (
          <ScrollView style={styles.facts} contentContainerStyle={styles.factList}>
            {facts}
          </ScrollView>
        )}
        {preview?.html && <HtmlPages html={preview.html} zoom={zoom} />}
      </View>
      {isAsking && <ReopenDialog visit={record.visit} hasPdf={pdf !== null} onAnswer={answerReopen} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 8, paddingHorizontal: GUTTER },
  facts: { flexGrow: 0, maxHeight: '55%' },
  factList: { gap: 4 },
  inPanel: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
