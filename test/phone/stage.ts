import type { ReactTestInstance } from 'react-test-renderer';
import { StyleSheet } from 'react-native';
import { palette } from '@/theme/colors';

/** What a capture of the stage would show. */
export interface Drawing {
  imageUri?: string;
  bandText?: string;
}

const isHost = (name: string) => (node: ReactTestInstance) => (node.type as string) === name;

/** Reads the mounted view, in which what comes later is drawn on top. */
export function drawingOf(view: unknown): Drawing {
  const { screen } = jest.requireActual('@testing-library/react-native/pure');
  const stage = (screen.UNSAFE_root as ReactTestInstance).find(({ instance }) => instance === view);
  const nodes = stage.findAll(() => true);
  const image = nodes.find(isHost('Image'));
  const band = nodes
    .slice(image ? nodes.indexOf(image) : 0)
    .find(({ props }) => props.testID === 'stamp-band');
  const place = StyleSheet.flatten(band?.props.style);
  const liesOnPhoto = place?.position === 'absolute' && place.bottom === 0 && place.left === 0;
  const hasGround = band?.findAll(({ props }) => props.fill === palette.band).length;
  const lines = band?.findAll(isHost('Text')).map(({ props }) => props.children);
  return {
    imageUri: image?.props.source.uri,
    bandText: liesOnPhoto && hasGround ? lines!.join('|') : undefined,
  };
}
