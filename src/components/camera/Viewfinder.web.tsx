import { useEffect, useImperativeHandle, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { adjustCamera, feedOf, openCamera, takePicture } from '@/services/camera/browserCamera';
import { bestEffort } from '@/services/shared/errorLog';
import type { ViewfinderProps } from '@/types/camera.types';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

export function Viewfinder({ ref, onFeed, onFailure, ...settings }: ViewfinderProps): ReactNode {
  const { isFront, flash, zoom } = settings;
  const video = useRef<HTMLVideoElement>(null);
  const [running, setRunning] = useState<MediaStreamTrack | null>(null);

  useEffect(() => {
    const screen = video.current;
    let isClosed = false;
    let track: MediaStreamTrack | undefined;
    const show = (opened: MediaStreamTrack): void => {
      if (isClosed || !screen) return opened.stop();
      track = opened;
      opened.onended = () => onFailure(new Error('the camera stopped'));
      // The shape changes when a phone is turned.
      screen.onloadeddata = screen.onresize = () => {
        if (isClosed || screen.readyState < screen.HAVE_CURRENT_DATA) return;
        setRunning(opened);
        onFeed(feedOf(opened, { width: screen.videoWidth, height: screen.videoHeight }, isFront));
      };
      screen.srcObject = new MediaStream([opened]);
    };
    openCamera(isFront).then(show, (error) => isClosed || onFailure(error));
    return () => {
      isClosed = true;
      // A stream outlives its view, and through these would keep the whole closed screen in memory.
      if (track) track.onended = null;
      if (screen) screen.srcObject = null;
      track?.stop();
      setRunning(null);
      onFeed(null);
    };
  }, [isFront, onFeed, onFailure]);

  useEffect(() => {
    if (running) bestEffort('adjust the camera', adjustCamera(running, zoom, flash === 'torch'));
  }, [running, zoom, flash]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!video.current || !running) throw new Error('the camera is closed');
      return takePicture(video.current, running, settings);
    },
  }));

  const style = { ...FILL, transform: isFront ? 'scaleX(-1)' : undefined };
  return <video ref={video} autoPlay playsInline muted aria-hidden style={style} />;
}
