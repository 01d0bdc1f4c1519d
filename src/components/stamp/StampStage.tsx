import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useObservable } from '@/hooks/shared/useObservable';
import { stageScene, type StageScene } from '@/services/stamp/stampStage';
import { MarkFigures } from './MarkFigures';
import { StampBand } from './StampBand';

function Scene({ scene }: { scene: StageScene }): ReactNode {
  const view = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLaidOut || !isLoaded) return;
    // One more frame, in which the loaded image is drawn.
    const frame = requestAnimationFrame(() => view.current && scene.onDrawn(view.current));
    return () => cancelAnimationFrame(frame);
  }, [isLaidOut, isLoaded, scene]);

  return (
    <View
      ref={view}
      collapsable={false}
      aria-hidden
      style={[styles.stage, scene.size]}
      onLayout={() => setIsLaidOut(true)}
    >
      <Image
        testID="stamp-stage-photo"
        source={{ uri: scene.imageUri }}
        style={scene.size}
        resizeMethod="none"
        // Android would otherwise be captured halfway through fading in.
        fadeDuration={0}
        onLoad={() => setIsLoaded(true)}
        onError={() => scene.onFailed(new Error('the resized photo could not be drawn'))}
      />
      <MarkFigures marks={scene.marks} size={scene.size} pixels={scene.pixels} />
      <StampBand band={scene.band} />
    </View>
  );
}

/** Draws the photo being stamped, off screen, for view-shot. It stays empty in a browser. */
export function StampStage(): ReactNode {
  const scene = useObservable(stageScene);
  return scene && <Scene key={scene.imageUri} scene={scene} />;
}

const styles = StyleSheet.create({
  // By position: a hidden or transparent view is captured blank.
  stage: { position: 'absolute', left: -5000, top: 0 },
});
