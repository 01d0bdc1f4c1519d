import { Component } from 'react';
import { Platform, View } from 'react-native';
import { cutOff, jpegOf } from './picture';
import { intoCache, permissionResponse, phone } from './state';

const never = new Promise<never>(() => {});

export const Camera = {
  getCameraPermissionsAsync: async () => permissionResponse('camera', false),
  requestCameraPermissionsAsync: async () => permissionResponse('camera', true),
};

/** A file in the cache, stored sideways with an EXIF orientation as sensors do. */
export async function sensorFile() {
  if (phone.cameraMishap === 'hang') return never;
  const bytes = jpegOf(phone.scene, phone.scene.name === 'large' ? 3e6 : undefined);
  const spoiled = { cutOff: cutOff(bytes), empty: new Uint8Array() }[phone.cameraMishap as string];
  return intoCache('Camera', 'jpg', spoiled ?? bytes);
}

/** `bound` is Android's process-wide binding. `isBusy`: another app holds the camera, or it is disabled. */
export const sensor = { bound: null as object | null, isBusy: false };

export class CameraView extends Component<any> {
  private isReady = false;
  private isTaking = false;
  private isMounted_ = true;

  constructor(props: object) {
    super(props);
    // Android binds a new view before it removes the one that it replaces.
    sensor.bound = this;
  }

  componentDidMount() {
    // iOS takes only a preset's name here.
    if (Platform.OS === 'ios' && this.props.pictureSize) throw new Error('Invalid pictureSize');
    this.open();
  }

  componentDidUpdate(before: any) {
    // iOS swaps its input and says nothing.
    if (before.facing === this.props.facing || Platform.OS !== 'android') return;
    if (this.props.flash === 'screen')
      throw new Error('Not a front camera despite setting FLASH_MODE_SCREEN');
    this.isReady = false;
    sensor.bound = this;
    this.open();
  }

  componentWillUnmount() {
    this.isMounted_ = false;
    sensor.bound = null;
  }

  private open() {
    setTimeout(() => {
      const isAndroid = Platform.OS === 'android';
      // Only CameraState.OPEN is passed on, and never its error.
      if (!this.isMounted_ || sensor.isBusy || (isAndroid && sensor.bound !== this)) return;
      if (phone.cameraMishap === 'mountError')
        return this.props.onMountError({ message: 'Camera is in use' });
      this.isReady = true;
      this.props.onCameraReady();
      if (isAndroid) this.props.onCameraReady();
    }, 200);
  }

  async takePictureAsync(options: { skipProcessing?: boolean }) {
    const isAndroid = Platform.OS === 'android';
    if (!this.isReady && isAndroid) return never;
    if (!this.isReady || (this.isTaking && !isAndroid)) throw new Error('Camera is not ready yet');
    this.isTaking = true;
    await new Promise((resolve) => setTimeout(resolve, 300));
    this.isTaking = false;
    if (!this.isMounted_) return isAndroid ? never : Promise.reject(new Error('Camera unmounted'));
    if (isAndroid && !options.skipProcessing) phone.fullSizeDecodes += 1;
    return { uri: phone.cameraMishap === 'noFile' ? undefined : await sensorFile() };
  }

  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}
