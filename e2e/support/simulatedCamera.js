// Runs in the page before the app: a camera that films whatever picture it is shown.
(() => {
  if (window !== window.top || !navigator.mediaDevices) return;
  // tsx wraps named functions in this helper, also in code that is sent to the page.
  window.__name = (value) => value;

  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
  const pen = canvas.getContext('2d');
  let picture = null;
  // What a browser gives a page that asks for no size.
  const DEFAULT_EDGE = 640;
  let askedEdge = DEFAULT_EDGE;
  const paint = () => {
    const offered = picture ?? { width: 480, height: 640 };
    const scale = Math.min(1, askedEdge / Math.max(offered.width, offered.height));
    const [width, height] = [offered.width, offered.height].map((edge) => Math.round(edge * scale));
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    pen.fillStyle = '#888888';
    pen.fillRect(0, 0, width, height);
    const { zoom } = camera.settings;
    const [left, top] = [width, height].map((edge) => (edge * (1 - zoom)) / 2);
    if (picture) pen.drawImage(picture, left, top, width * zoom, height * zoom);
  };

  const camera = (window.simulatedCamera = {
    isPresent: true,
    /** It opens, but gives no frames. */
    isStuck: false,
    /** As `getCapabilities` tells them, such as `{ zoom: { min: 1, max: 8 }, torch: true }`. */
    abilities: {},
    settings: { zoom: 1, torch: false },
    /** The settings in force at each photo. */
    shots: [],
    streams: [],
    /** If set, the next photos are this file, byte for byte, as a phone's camera hands over its own. */
    file: null,
    async show(dataUrl, asFile) {
      const blob = await (await fetch(dataUrl)).blob();
      picture = await createImageBitmap(blob, asFile ? { resizeWidth: 720 } : {});
      camera.file = asFile ? dataUrl : null;
      paint();
    },
  });
  setInterval(() => camera.streams.some(({ active }) => active) && paint(), 100);

  navigator.mediaDevices.enumerateDevices = async () => (camera.isPresent ? [{ kind: 'videoinput' }] : []);
  navigator.mediaDevices.getUserMedia = async ({ video }) => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
    if (camera.isStuck) return document.createElement('canvas').captureStream(0);
    askedEdge = video.width?.ideal ?? video.width ?? DEFAULT_EDGE;
    camera.settings = { zoom: 1, torch: false };
    const stream = canvas.captureStream();
    Object.assign(stream.getVideoTracks()[0], {
      getCapabilities: () => camera.abilities,
      applyConstraints: async ({ advanced }) => void Object.assign(camera.settings, ...advanced),
    });
    camera.streams = [...camera.streams.filter(({ active }) => active), stream];
    paint();
    return stream;
  };
  const { toDataURL } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toDataURL = function (...options) {
    camera.shots.push({ ...camera.settings });
    return camera.file ?? toDataURL.apply(this, options);
  };
})();
