import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { isSigned } from '@/rules/report/signature';
import { lapseText, signatureHolds, signerOf } from '@/rules/report/signedContent';
import { signerProblem } from '@/rules/report/signer';
import { logFailure } from '@/services/shared/errorLog';
import type { VisitRecord } from '@/types/visit.types';

const UNREADABLE = 'The saved signature could not be read. Sign again.';

export interface SignatureDraft {
  ink: string;
  /** Also while the stored ink is still on its way to the pad. */
  hasInk: boolean;
  /** Why the pad lacks the signature that was saved. Null once it is signed anew. */
  whyEmpty: string | null;
  signer: string;
  signerProblem: string | null;
  draw: (change: (ink: string) => string) => void;
  changeSigner: (name: string) => void;
  /** These two store what the pad shows. False, with the reason on screen, if they could not. */
  save: () => Promise<boolean>;
  clear: () => Promise<boolean>;
}

export function useSignature(record: VisitRecord): SignatureDraft {
  const { signatures } = useServices();
  const { attempt } = useNotices();
  const navigation = useNavigation();
  const visitId = record.visit.id;
  const lapse = lapseText(record);
  const [ink, setInk] = useState('');
  const [typedSigner, setTypedSigner] = useState<string>();
  const [unreadablePath, setUnreadablePath] = useState<string | null>();
  const latestInk = useRef('');
  const savedInk = useRef('');
  // Counted, so that leaving stores only what is new, and never signs content that changed meanwhile.
  const latestEdit = useRef(0);
  const storedEdit = useRef(0);
  const loading = useRef<Promise<void>>(undefined);

  const show: SignatureDraft['draw'] = (change) => {
    latestInk.current = change(latestInk.current);
    setInk(latestInk.current);
  };
  const showStored = useEffectEvent((stored: string | null | void) => {
    if (typeof stored !== 'string') return setUnreadablePath(record.visit.signaturePath);
    savedInk.current = lapse ? '' : stored;
    show((drawn) => savedInk.current + drawn);
  });
  useEffect(() => {
    loading.current = signatures
      .read(visitId)
      .catch((error) => logFailure('read the signature', error))
      .then((stored) => showStored(stored));
  }, [signatures, visitId]);

  // An address can arrive while the pad is open. Left there, the saved ink would be stored again, and sign it.
  const takeBackSaved = useEffectEvent(() => {
    show((drawn) => drawn.replace(savedInk.current, ''));
    savedInk.current = '';
  });
  useEffect(() => void (lapse && takeBackSaved()), [lapse]);

  // Until the stored ink is on the pad, an empty pad must not be taken for a cleared one.
  const store = (change: (ink: string) => string = (drawn) => drawn): Promise<boolean> =>
    attempt('save the signature', async () => {
      await loading.current;
      show(change);
      const [edit, shown] = [latestEdit.current, latestInk.current];
      await signatures.save(visitId, shown, typedSigner);
      savedInk.current = shown;
      storedEdit.current = edit;
    });
  const keepChanges = useEffectEvent(() => void (latestEdit.current !== storedEdit.current && store()));
  useEffect(() => navigation.addListener('beforeRemove', () => keepChanges()), [navigation]);

  const isUnreadable = unreadablePath !== null && unreadablePath === record.visit.signaturePath;
  const hasInk = isSigned(ink) || (signatureHolds(record) && !isUnreadable);
  const signer = typedSigner ?? signerOf(record);
  return {
    ink,
    hasInk,
    whyEmpty: hasInk ? null : isUnreadable ? UNREADABLE : lapse,
    signer,
    signerProblem: hasInk ? signerProblem(signer) : null,
    draw(change) {
      latestEdit.current += 1;
      show(change);
    },
    changeSigner(name) {
      latestEdit.current += 1;
      setTypedSigner(name);
    },
    save: () => store(),
    clear: () => store(() => ''),
  };
}
