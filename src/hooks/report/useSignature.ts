import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { isSigned } from '@/rules/report/signature';
import { lengthProblem, tidyLine } from '@/rules/shared/typedText';
import { VISIT_FIELDS } from '@/rules/visit/visitFields';
import { readSignature, saveSignature } from '@/services/report/signatures';
import { bestEffort } from '@/services/shared/errorLog';
import type { Visit } from '@/types/visit.types';
import { createQueue } from '@/utils/async';

export interface SignatureDraft {
  ink: string;
  signer: string;
  signerProblem: string | null;
  draw: (change: (ink: string) => string) => void;
  changeSigner: (name: string) => void;
  /** Stores what the pad shows. False, with the reason on screen, if it could not. */
  save: () => Promise<boolean>;
  clear: () => Promise<boolean>;
}

export function useSignature(visit: Visit): SignatureDraft {
  const { visits } = useServices();
  const { attempt } = useNotices();
  const [ink, setInk] = useState('');
  const [signer, setSigner] = useState(visit.signerName ?? visit.inspectorName);
  const [inOrder] = useState(createQueue);
  const latestInk = useRef('');
  const storedInk = useRef('');
  const navigation = useNavigation();

  const draw: SignatureDraft['draw'] = (change) => {
    latestInk.current = change(latestInk.current);
    setInk(latestInk.current);
  };
  const load = useEffectEvent(() =>
    inOrder(async () => {
      const saved = await readSignature(visit);
      storedInk.current = saved ?? '';
      draw((drawn) => storedInk.current + drawn);
    }),
  );
  useEffect(() => void bestEffort('read the signature', load()), []);

  const name = tidyLine(signer);
  const signerProblem =
    name === ''
      ? 'Signer name is required'
      : lengthProblem('Signer name', name, VISIT_FIELDS.inspectorName.max);
  const store = (): Promise<boolean> =>
    attempt('save the signature', () =>
      inOrder(() => saveSignature(visits, visit.id, (storedInk.current = latestInk.current), name)),
    );

  const save = async (): Promise<boolean> => (!isSigned(latestInk.current) || !signerProblem) && store();
  const keepUnsaved = useEffectEvent(() => {
    const isUnsaved = latestInk.current !== storedInk.current || (isSigned(ink) && name !== visit.signerName);
    if (isUnsaved && visit.status === 'draft') save();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => keepUnsaved()), [navigation]);

  return {
    ink,
    signer,
    signerProblem: isSigned(ink) ? signerProblem : null,
    draw,
    changeSigner: setSigner,
    save,
    clear() {
      draw(() => '');
      return store();
    },
  };
}
