import type { Ref } from 'react';
import type { Size } from './geometry.types';

export type Flash = 'off' | 'auto' | 'on' | 'torch' | 'screen';
export type CameraFailureKind = 'refused' | 'missing' | 'failed';

export interface Lens {
  isFront: boolean;
  /** From 0 to 1. What it magnifies differs between platforms and phones. */
  zoom: number;
}

export interface CameraSettings extends Lens {
  flash: Flash;
}

/** A camera that is giving frames, and what it can do. */
export interface CameraFeed {
  /** A browser tells it. A phone's is 4:3, and turns with its screen. */
  shape?: Size;
  canZoom: boolean;
  /** In the order in which the flash control steps through them. */
  flashes: Flash[];
}

export interface ViewfinderHandle {
  /** Resolves to the camera's file. */
  takePicture: () => Promise<string>;
}

export interface ViewfinderProps extends CameraSettings {
  ref: Ref<ViewfinderHandle>;
  /** Null when a picture can no longer be taken. */
  onFeed: (feed: CameraFeed | null) => void;
  onFailure: (cause: unknown) => void;
}
