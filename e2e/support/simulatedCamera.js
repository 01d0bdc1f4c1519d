// Runs in the page before the app: a camera that films whatever picture it is shown.
(() => {
  if (window !== window.top || !navigator.mediaDevices) return;
  // tsx wraps named functions in this helper, also in code that is sent to the page.
  window.__name = (value) => value;

  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
  const pen = canvas.getContext('2d');
  let picture = null;
  const paint = () => {
    pen.fillStyle = '#888888';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    if (picture) pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  };

  const camera = (window.simulatedCamera = {
    isPresent: true,
    streams: [],
    /** If set, the next photos are this file, byte for byte, as a phone's camera hands over its own. */
    file: null,
    async show(dataUrl, asFile) {
      const blob = await (await fetch(dataUrl)).blob();
      picture = await createImageBitmap(blob, { resizeWidth: 720 });
      Object.assign(canvas, { width: picture.width, height: picture.height });
      camera.file = asFile ? dataUrl : null;
      paint();
    },
  });
  setInterval(() => camera.streams.some(({ active }) => active) && paint(), 100);

  navigator.mediaDevices.enumerateDevices = async () => (camera.isPresent ? [{ kind: 'videoinput' }] : []);
  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = canvas.captureStream();
    camera.streams = [...camera.streams.filter(({ active }) => active), stream];
    paint();
    return stream;
  };
  const { toDataURL } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toDataURL = function (...options) {
    return camera.file ?? toDataURL.apply(this, options);
  };
})();
