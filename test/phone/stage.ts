import type { ReactTestInstance } from 'react-test-renderer';
import { StyleSheet } from 'react-native';
import { palette } from '@/theme/colors';
import type { Box, Size } from '@/types/geometry.types';

/** What a capture of the stage would show. */
export interface Drawing {
  imageUri?: string;
  bandText?: string;
  boxes?: Box[];
  rings?: Box[];
}

const isHost = (name: string) => (node: ReactTestInstance) => (node.type as string) === name;

/** The shapes in the Svgs among `nodes`, in shares of the stage. */
function marksIn(nodes: ReactTestInstance[], stage: Size): Pick<Drawing, 'boxes' | 'rings'> {
  const svg = nodes.find(isHost('RNSVGSvgView')) ?? nodes.find(isHost('RNSVGSvgViewAndroid'));
  const place = StyleSheet.flatten(svg?.props.style);
  if (!svg || place.position !== 'absolute' || place.left !== 0 || place.top !== 0) return {};
  const { bbWidth, bbHeight, vbWidth, vbHeight } = svg.props;
  const [across, down] = [bbWidth / vbWidth / stage.width, bbHeight / vbHeight / stage.height];
  const inShares = ({ x, y, width, height }: Box) => {
    return { x: x * across, y: y * down, width: width * across, height: height * down };
  };
  const drawn = (name: string) => svg.findAll(isHost(name)).map(({ props }) => props);
  const isSolidBlack = ({ fill, fillOpacity = 1, opacity = 1 }: any) =>
    fill?.payload >>> 0 === 0xff000000 && fillOpacity * opacity === 1;
  return {
    boxes: drawn('RNSVGRect')
      .filter(isSolidBlack)
      .map((props) => inShares(props as Box)),
    rings: drawn('RNSVGEllipse').map(({ cx, cy, rx, ry }) =>
      inShares({ x: cx - rx, y: cy - ry, width: 2 * rx, height: 2 * ry }),
    ),
  };
}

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
  const underBand = nodes.slice(image ? nodes.indexOf(image) : 0, band && nodes.indexOf(band));
  return {
    ...marksIn(underBand, StyleSheet.flatten((view as ReactTestInstance).props.style)),
    imageUri: image?.props.source.uri,
    bandText: liesOnPhoto && hasGround ? lines!.join('|') : undefined,
  };
}
