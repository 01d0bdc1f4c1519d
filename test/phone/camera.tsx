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

export class CameraView extends Component<any> {
  private isReady = false;
  private isTaking = false;
  private isMounted_ = true;

  componentDidMount() {
    // iOS takes only a preset's name here.
    if (Platform.OS === 'ios' && this.props.pictureSize) throw new Error('Invalid pictureSize');
    setTimeout(() => {
      if (!this.isMounted_) return;
      if (phone.cameraMishap === 'mountError')
        return this.props.onMountError({ message: 'Camera is in use' });
      this.isReady = true;
      this.props.onCameraReady();
      this.props.onCameraReady();
    }, 200);
  }

  componentWillUnmount() {
    this.isMounted_ = false;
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
